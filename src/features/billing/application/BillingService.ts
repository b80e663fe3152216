import type { Unsubscribe } from '../../../shared/di';
import type { Entitlement, Store } from '../domain/entitlement';
import type { Offer } from '../domain/offers';
import type { PlanId } from '../domain/plans';

export type BillingFailure = 'cancelled' | 'offline' | 'refused' | 'suspended';

export class BillingError extends Error {
  constructor(
    readonly failure: BillingFailure,
    message: string,
  ) {
    super(message);
  }
}

export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.failure : 'refused';
}

export interface VerifiableEntitlement {
  entitlement: Entitlement;
  /** What the server verifies: Apple's signed transaction, or Google's purchase token. */
  proof: string;
}

/** The device's app store. Every promise rejects with a BillingError. */
export interface BillingService {
  readonly store: Store;
  getOffers(): Promise<Offer[]>;
  /** Replaces the current subscription, if any. The result of a pending purchase arrives through the listener. */
  purchase(planId: PlanId): Promise<VerifiableEntitlement | 'pending'>;
  restore(): Promise<VerifiableEntitlement | null>;
  currentEntitlement(): Promise<VerifiableEntitlement | null>;
  subscribeToEntitlementChanges(listener: () => void): Unsubscribe;
}
