import type { Container, Unsubscribe } from '../../shared/di';
export function registerCostsServices(_container: Container): void {}
export async function startCosts(_container: Container): Promise<Unsubscribe> {
  return () => {};
}
