import { v4 as createUuid } from 'uuid';

import {
  BillingError,
  type BillingFailure,
  type BillingService,
  type VerifiableEntitlement,
} from '../src/features/billing/application/BillingService';
import type { Offer } from '../src/features/billing/domain/offers';
import { PLAN_IDS, type PlanId, PRODUCTS } from '../src/features/billing/domain/plans';
import type { Unsubscribe } from '../src/shared/di';
import type { KeyValueStorage } from '../src/shared/storage';
import type { FakeOptions } from './fakeOptions';

const STORAGE_KEY = 'fakeStoreTransaction';
const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAYS = { MONTH: 30, YEAR: 365 };

const PRICES_AED: Record<PlanId, number> = {
  'burjlens.pro.yearly': 149.99,
  'burjlens.pro.monthly': 19.99,
  'burjlens.investor.monthly': 49.99,
};

const INITIAL_PLAN_IDS: Partial<Record<string, PlanId>> = {
  PRO: 'burjlens.pro.monthly',
  INVESTOR: 'burjlens.investor.monthly',
};

/** As JSON, this is the proof that server/dev/stores.py accepts. */
export interface FakeTransaction {
  subscriptionId: string;
  productId: PlanId;
  purchasedAt: string;
  expiresAt: string;
}

/** `stalled` never answers. */
type Availability = 'available' | 'offline' | 'refused' | 'stalled';
type PurchaseOutcome = 'purchased' | 'pending' | 'stalled' | BillingFailure;

function createTransaction(productId: PlanId, subscriptionId = createUuid()): FakeTransaction {
  const now = Date.now();
  const expiresAt = new Date(now + PERIOD_DAYS[PRODUCTS[productId].period] * DAY_MS).toISOString();
  return { subscriptionId, productId, purchasedAt: new Date(now).toISOString(), expiresAt };
}

async function simulateBehavior(behavior: Availability | PurchaseOutcome): Promise<void> {
  if (behavior === 'stalled') {
    await new Promise(() => {});
  }
  if (behavior === 'cancelled' || behavior === 'offline' || behavior === 'refused' || behavior === 'suspended') {
    throw new BillingError(behavior, `The fake store is set to "${behavior}"`);
  }
}

/** Options: `plan` (FREE, PRO, INVESTOR), `store` (an Availability), `purchaseOutcome` and `language`. */
export class FakeBillingService implements BillingService {
  readonly store = 'APPLE';
  availability: Availability;
  purchaseOutcome: PurchaseOutcome;
  offeredPlanIds = PLAN_IDS;
  /** A subscription that this device learns of only through `restore`. */
  restorablePlanId: PlanId | null = null;
  private transaction: FakeTransaction | null = null;
  private pendingPlanId: PlanId | null = null;
  private readonly listeners = new Set<() => void>();
  private readonly loading: Promise<void>;

  /** With `storage`, a purchase survives a restart, as it does in a real store. */
  constructor(
    private readonly options: FakeOptions = {},
    private readonly storage?: KeyValueStorage,
  ) {
    this.availability = (options.store ?? 'available') as Availability;
    this.purchaseOutcome = (options.purchaseOutcome ?? 'purchased') as PurchaseOutcome;
    this.loading = this.loadTransaction();
  }

  async getOffers(): Promise<Offer[]> {
    await simulateBehavior(this.availability);
    const locale = this.options.language === 'ar' ? 'ar-AE-u-nu-latn' : 'en-AE';
    const format = new Intl.NumberFormat(locale, { style: 'currency', currency: 'AED' });
    return this.offeredPlanIds.map(planId => ({
      planId,
      price: PRICES_AED[planId],
      displayPrice: format.format(PRICES_AED[planId]),
    }));
  }

  async purchase(planId: PlanId): Promise<VerifiableEntitlement | 'pending'> {
    await simulateBehavior(this.availability);
    await simulateBehavior(this.purchaseOutcome);
    if (this.purchaseOutcome === 'pending') {
      this.pendingPlanId = planId;
      return 'pending';
    }
    await this.saveTransaction(planId);
    return (await this.currentEntitlement()) ?? 'pending';
  }

  async restore(): Promise<VerifiableEntitlement | null> {
    await simulateBehavior(this.availability);
    if (this.restorablePlanId) {
      await this.saveTransaction(this.restorablePlanId);
    }
    return this.currentEntitlement();
  }

  async currentEntitlement(): Promise<VerifiableEntitlement | null> {
    await this.loading;
    await simulateBehavior(this.availability);
    if (!this.transaction) {
      return null;
    }
    const { productId, expiresAt } = this.transaction;
    return {
      entitlement: { ...PRODUCTS[productId], expiresAt, source: 'STORE', store: this.store },
      proof: JSON.stringify(this.transaction),
    };
  }

  subscribeToEntitlementChanges(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** A change outside the app: a purchase on another device, or with null an expiry or a refund. */
  async setOwnedPlan(planId: PlanId | null): Promise<void> {
    await this.saveTransaction(planId);
    this.listeners.forEach(listener => listener());
  }

  approvePendingPurchase(): Promise<void> {
    return this.setOwnedPlan(this.pendingPlanId);
  }

  private async loadTransaction(): Promise<void> {
    if (this.options.plan) {
      const planId = INITIAL_PLAN_IDS[this.options.plan.toUpperCase()];
      this.transaction = planId ? createTransaction(planId) : null;
    } else if (this.storage) {
      this.transaction = JSON.parse((await this.storage.getMany([STORAGE_KEY]))[STORAGE_KEY] ?? 'null');
    }
  }

  private async saveTransaction(planId: PlanId | null): Promise<void> {
    this.transaction = planId && createTransaction(planId, this.transaction?.subscriptionId);
    await this.storage?.setMany({ [STORAGE_KEY]: JSON.stringify(this.transaction) });
  }
}

export function createBillingFakes(options: FakeOptions, storage?: KeyValueStorage) {
  return { billingService: new FakeBillingService(options, storage) };
}
