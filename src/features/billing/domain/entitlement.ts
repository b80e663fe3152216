import * as v from 'valibot';

import { comparePlans, PLANS } from './plans';

export const entitlementSchema = v.object({
  plan: v.picklist(PLANS),
  period: v.picklist(['NONE', 'MONTH', 'YEAR']),
  expiresAt: v.nullable(v.string()),
  /** `STORE` is a purchase of this device's store account, and `RESTORED` one that the BurjLens account holds. */
  source: v.picklist(['STORE', 'RESTORED']),
  store: v.nullable(v.picklist(['APPLE', 'GOOGLE'])),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type Store = NonNullable<Entitlement['store']>;

export const FREE_ENTITLEMENT: Entitlement = {
  plan: 'FREE',
  period: 'NONE',
  expiresAt: null,
  source: 'STORE',
  store: null,
};

/** The highest plan that has not expired. Of equal plans, the first in `candidates`. */
export function selectBestEntitlement(candidates: Entitlement[], now: Date): Entitlement {
  return candidates
    .filter(({ expiresAt }) => expiresAt !== null && new Date(expiresAt) > now)
    .reduce((best, candidate) => (comparePlans(candidate.plan, best.plan) > 0 ? candidate : best), FREE_ENTITLEMENT);
}
