import type { Container, Unsubscribe } from '../../shared/di';
export type BillingAdapters = object;
export function registerBillingServices(_container: Container, _adapters: BillingAdapters): void {}
export async function startBilling(_container: Container): Promise<Unsubscribe> {
  return () => {};
}
export function PaywallScreen(): null {
  return null;
}
export function PlanCard(): null {
  return null;
}
export function SubscriptionRows(): null {
  return null;
}
export function usePlan(): 'FREE' | 'PRO' | 'INVESTOR' {
  return 'FREE';
}
export function useWatchlistLimit(): number | null {
  return 3;
}
export function useBuildingPageAccess(_buildingId: string | null): boolean {
  return true;
}
export function useRequestUpgrade(): (reason: 'WATCHLIST_LIMIT' | 'COMPARISON', onUpgrade?: () => void) => void {
  return () => {};
}
