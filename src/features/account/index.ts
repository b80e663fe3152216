import type { Container, Unsubscribe } from '../../shared/di';
export type AccountAdapters = object;
export function registerAccountServices(_container: Container, _adapters: AccountAdapters): void {}
export async function startAccount(_container: Container): Promise<Unsubscribe> {
  return () => {};
}
export function SignInScreen(): null {
  return null;
}
export function AccountCard(): null {
  return null;
}
export function AccountActions(): null {
  return null;
}
