import type { Container } from '../../shared/di';
export type MapAdapters = object;
export function registerMapServices(_container: Container, _adapters: MapAdapters): void {}
export function MapScreen(): null {
  return null;
}
