import { createStore } from 'zustand';

import { API_CLIENT } from '../../../shared/api';
import { CLOCK, CRASH_REPORTER, subscribeToResumeOrReconnect } from '../../../shared/device';
import { combineSubscriptions, type Container, type Unsubscribe } from '../../../shared/di';
import { createPersistedStore, KEY_VALUE_STORAGE } from '../../../shared/storage';
import { SERVER_EVENTS, SESSION_STORE } from '../../account';
import { pageQuotaSchema } from '../domain/pageQuota';
import type { BillingService } from './BillingService';
import { createEntitlementCache } from './entitlementCache';
import { EntitlementService } from './EntitlementService';
import { REQUEST_PAGE_ACCESS, requestPageAccess } from './pageAccess';
import {
  BILLING_SERVICE,
  CLOCK_TICKS,
  ENTITLEMENT_CACHE,
  ENTITLEMENT_SERVICE,
  PAGE_QUOTA_STORE,
  UPGRADE_REQUEST,
} from './tokens';

const CLOCK_TICK_INTERVAL_MS = 60_000;

export interface BillingAdapters {
  billingService: BillingService;
}

export function registerBillingServices(container: Container, { billingService }: BillingAdapters): void {
  container.registerValue(BILLING_SERVICE, billingService);
  container.registerValue(UPGRADE_REQUEST, { current: null });
  container.registerValue(REQUEST_PAGE_ACCESS, buildingId => requestPageAccess(container, buildingId));
  container.registerSingleton(CLOCK_TICKS, () => createStore(() => 0));
  container.registerSingleton(ENTITLEMENT_CACHE, () => createEntitlementCache(container.resolve(KEY_VALUE_STORAGE)));
  container.registerSingleton(PAGE_QUOTA_STORE, () =>
    createPersistedStore(container.resolve(KEY_VALUE_STORAGE), {
      name: 'pageQuota',
      formatVersion: 1,
      schema: pageQuotaSchema,
      initialState: { dayKey: '', opened: [] },
    }),
  );
  container.registerSingleton(
    ENTITLEMENT_SERVICE,
    () =>
      new EntitlementService({
        apiClient: container.resolve(API_CLIENT),
        billingService,
        cache: container.resolve(ENTITLEMENT_CACHE),
        clock: container.resolve(CLOCK),
        crashReporter: container.resolve(CRASH_REPORTER),
      }),
  );
}

function startClockTicks(container: Container): Unsubscribe {
  const countTick = (): void => container.resolve(CLOCK_TICKS).setState(count => count + 1);
  const timer = setInterval(countTick, CLOCK_TICK_INTERVAL_MS);
  return combineSubscriptions(() => clearInterval(timer), subscribeToResumeOrReconnect(container, countTick));
}

export async function startBilling(container: Container): Promise<Unsubscribe> {
  const service = container.resolve(ENTITLEMENT_SERVICE);
  const sessionStore = container.resolve(SESSION_STORE);
  const applySession = (): void => service.setAccountId(sessionStore.getState().account?.id ?? null);

  await Promise.all([container.resolve(ENTITLEMENT_CACHE).load(), container.resolve(PAGE_QUOTA_STORE).load()]);
  applySession();
  void service.refresh();
  return combineSubscriptions(
    sessionStore.subscribe(applySession),
    container.resolve(SERVER_EVENTS).subscribe('entitlement_changed', () => service.syncAccount()),
    container.resolve(BILLING_SERVICE).subscribeToEntitlementChanges(() => service.refresh()),
    subscribeToResumeOrReconnect(container, () => service.refresh()),
    startClockTicks(container),
  );
}
