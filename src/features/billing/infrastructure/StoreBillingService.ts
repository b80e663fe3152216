import type { Unsubscribe } from '../../../shared/di';
import type { Spec, StorePurchase } from '../../../specs/NativeStoreBilling';
import { BillingError, type BillingService, type VerifiableEntitlement } from '../application/BillingService';
import type { Store } from '../domain/entitlement';
import type { Offer } from '../domain/offers';
import { comparePlans, isPlanId, PLAN_IDS, type PlanId, PRODUCTS } from '../domain/plans';

/** Play Billing reports no expiry, so its answer is trusted for this long when the store cannot be asked again. */
const PLAY_ENTITLEMENT_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const STORE_TIMEOUT_MS = 30_000;

type KnownPurchase = StorePurchase & { productId: PlanId };

function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

function throwBillingError(error: unknown): never {
  if (error instanceof BillingError) {
    throw error;
  }
  const code = getErrorCode(error);
  throw new BillingError(code === 'cancelled' || code === 'offline' ? code : 'refused', String(error));
}

/** Only for calls that show no UI: the user can keep a payment sheet or a sign-in prompt open for any time. */
function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const error = new BillingError('offline', `The store did not respond within ${STORE_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(error), STORE_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The purchase of the highest plan. */
function selectBestPurchase(purchases: StorePurchase[]): KnownPurchase | undefined {
  return purchases
    .filter((purchase): purchase is KnownPurchase => isPlanId(purchase.productId))
    .sort((first, second) => comparePlans(PRODUCTS[second.productId].plan, PRODUCTS[first.productId].plan))[0];
}

export class StoreBillingService implements BillingService {
  constructor(
    readonly store: Store,
    private readonly nativeModule: Spec,
  ) {}

  async getOffers(): Promise<Offer[]> {
    const products = await applyTimeout(this.nativeModule.getProducts(PLAN_IDS)).catch(throwBillingError);
    return products.flatMap(({ id, displayPrice, price }) => (isPlanId(id) ? { planId: id, displayPrice, price } : []));
  }

  async purchase(planId: PlanId): Promise<VerifiableEntitlement | 'pending'> {
    const purchases = await this.requestPurchase(planId).catch(throwBillingError);
    const delivered = this.deliverPurchases(purchases);
    // Instead of charging, StoreKit can return an unfinished transaction of an earlier period.
    if (purchases.some(({ expiresAtMs }) => expiresAtMs !== undefined && expiresAtMs <= Date.now())) {
      throw new BillingError('refused', `The store returned an expired transaction for planId ${planId}`);
    }
    if (!delivered && purchases.some(({ isSuspended }) => isSuspended)) {
      throw new BillingError('suspended', `The subscription to planId ${planId} is paused or on hold`);
    }
    return delivered ?? 'pending';
  }

  async restore(): Promise<VerifiableEntitlement | null> {
    await this.nativeModule.syncPurchases().catch(throwBillingError);
    return this.currentEntitlement();
  }

  async currentEntitlement(): Promise<VerifiableEntitlement | null> {
    return this.deliverPurchases(await this.getPurchases().catch(throwBillingError));
  }

  subscribeToEntitlementChanges(listener: () => void): Unsubscribe {
    const subscription = this.nativeModule.onPurchasesChanged(() => listener());
    this.nativeModule.observePurchases();
    return () => subscription.remove();
  }

  private getPurchases(): Promise<StorePurchase[]> {
    return applyTimeout(this.nativeModule.getPurchases());
  }

  private async requestPurchase(planId: PlanId): Promise<StorePurchase[]> {
    const ownedPurchases = await this.getPurchases();
    // Google Play refuses to replace an unacknowledged subscription.
    await this.finishPurchases();
    // Without the purchase to replace, even an unpaid one, Google Play would bill both subscriptions.
    const replaced = selectBestPurchase(ownedPurchases.filter(({ productId }) => productId !== planId));
    try {
      return await this.nativeModule.purchase(planId, replaced?.productId ?? null, replaced?.proof ?? null);
    } catch (error) {
      // It was bought on another device, it is suspended, or an earlier payment for it is still pending.
      const purchases = getErrorCode(error) === 'already_owned' ? await this.getPurchases() : [];
      const matchingPurchases = purchases.filter(({ productId }) => productId === planId);
      if (matchingPurchases.length === 0) {
        throw error;
      }
      return matchingPurchases;
    }
  }

  private deliverPurchases(purchases: StorePurchase[]): VerifiableEntitlement | null {
    void this.finishPurchases();
    const purchase = selectBestPurchase(purchases.filter(({ isPending }) => !isPending));
    if (!purchase) {
      return null;
    }
    const expiresAt = new Date(purchase.expiresAtMs ?? Date.now() + PLAY_ENTITLEMENT_LIFETIME_MS).toISOString();
    return {
      entitlement: { ...PRODUCTS[purchase.productId], expiresAt, source: 'STORE', store: this.store },
      proof: purchase.proof,
    };
  }

  /** Never rejects. */
  private async finishPurchases(): Promise<void> {
    try {
      const purchaseIds = await applyTimeout(this.nativeModule.getUnfinishedPurchaseIds());
      await applyTimeout(Promise.all(purchaseIds.map(purchaseId => this.nativeModule.finishPurchase(purchaseId))));
    } catch {
      // The store keeps listing a purchase that failed to finish, so the next query retries it.
    }
  }
}
