import type { MapAdapters } from '../../features/map';

export function createMapAdapters(): MapAdapters {
  return {};
}
