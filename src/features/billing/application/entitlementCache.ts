import * as v from 'valibot';

import { createPersistedStore, type KeyValueStorage, type PersistedStore } from '../../../shared/storage';
import { type Entitlement, entitlementSchema, FREE_ENTITLEMENT, selectBestEntitlement } from '../domain/entitlement';

const cacheSchema = v.object({
  storeEntitlement: entitlementSchema,
  accountEntitlement: entitlementSchema,
  /** The account that `accountEntitlement` belongs to. */
  accountId: v.nullable(v.string()),
});

export type EntitlementCache = v.InferOutput<typeof cacheSchema>;

export function createEntitlementCache(storage: KeyValueStorage): PersistedStore<EntitlementCache> {
  return createPersistedStore(storage, {
    name: 'entitlements',
    formatVersion: 1,
    schema: cacheSchema,
    initialState: { storeEntitlement: FREE_ENTITLEMENT, accountEntitlement: FREE_ENTITLEMENT, accountId: null },
  });
}

export function selectEntitlement(cache: EntitlementCache, now: Date): Entitlement {
  return selectBestEntitlement([cache.storeEntitlement, cache.accountEntitlement], now);
}
