import type { StoreApi } from 'zustand';

import { createToken } from '../../../shared/di';
import type { PersistedStore } from '../../../shared/storage';
import type { PageQuota } from '../domain/pageQuota';
import type { PaidPlan } from '../domain/plans';
import type { BillingService } from './BillingService';
import type { EntitlementCache } from './entitlementCache';
import type { EntitlementService } from './EntitlementService';

/** The action that opened the paywall. Route parameters must be serializable, so they cannot carry it. */
export interface UpgradeRequest {
  requiredPlan: PaidPlan;
  onUpgrade?: () => void;
}

export const BILLING_SERVICE = createToken<BillingService>('BillingService');
export const ENTITLEMENT_CACHE = createToken<PersistedStore<EntitlementCache>>('EntitlementCache');
export const ENTITLEMENT_SERVICE = createToken<EntitlementService>('EntitlementService');
export const PAGE_QUOTA_STORE = createToken<PersistedStore<PageQuota>>('PageQuotaStore');
export const UPGRADE_REQUEST = createToken<{ current: UpgradeRequest | null }>('UpgradeRequest');
/** Counts up each minute and on resume, so that screens show an expiry and the quota's reset at midnight. */
export const CLOCK_TICKS = createToken<StoreApi<number>>('ClockTicks');
