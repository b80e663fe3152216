import type { MapAdapters } from '../../features/map';
import { googleMapRenderer } from '../../features/map/infrastructure/googleMapRenderer';

export function createMapAdapters(): MapAdapters {
  return { mapRenderer: googleMapRenderer };
}
