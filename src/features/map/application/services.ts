import type { Container } from '../../../shared/di';
import { MAP_RENDERER, type MapRenderer } from './ports';

export interface MapAdapters {
  mapRenderer: MapRenderer;
}

export function registerMapServices(container: Container, { mapRenderer }: MapAdapters): void {
  container.registerValue(MAP_RENDERER, mapRenderer);
}
