import type { Container, Unsubscribe } from '../../shared/di';
export function registerSearchServices(_container: Container): void {}
export async function startSearch(_container: Container): Promise<Unsubscribe> {
  return () => {};
}
export function SearchScreen(): null {
  return null;
}
