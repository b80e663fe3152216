import { useStore } from 'zustand';

import { CLOCK } from '../../../shared/device';
import { useService } from '../../../shared/di';
import { selectEntitlement } from '../application/entitlementCache';
import { CLOCK_TICKS, ENTITLEMENT_CACHE, PAGE_QUOTA_STORE } from '../application/tokens';
import type { Entitlement } from '../domain/entitlement';
import { getCurrentQuota, getRemainingPageCount } from '../domain/pageQuota';
import { type Plan, WATCHLIST_LIMITS } from '../domain/plans';

function useCurrentTime(): Date {
  useStore(useService(CLOCK_TICKS));
  return useService(CLOCK).getCurrentTime();
}

export function useEntitlement(): Entitlement {
  return selectEntitlement(useStore(useService(ENTITLEMENT_CACHE)), useCurrentTime());
}

export function usePlan(): Plan {
  return useEntitlement().plan;
}

/** Null is unlimited. */
export function useWatchlistLimit(): number | null {
  return WATCHLIST_LIMITS[usePlan()];
}

export function useRemainingPageCount(): number {
  return getRemainingPageCount(getCurrentQuota(useStore(useService(PAGE_QUOTA_STORE)), useCurrentTime()));
}
