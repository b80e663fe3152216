import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreProduct = {
  id: string;
  /** The recurring price, formatted by the store in the currency of the user's store account. */
  displayPrice: string;
  price: number;
};

export type StorePurchase = {
  productId: string;
  /** iOS: the signed transaction. Android: the purchase token. */
  proof: string;
  /** Android only: the payment is not complete, or the subscription is paused or on hold. It grants nothing. */
  isPending: boolean;
  /** Android only: the subscription is paused or on hold, which the user resolves in Google Play. */
  isSuspended?: boolean;
  /** iOS only, including any billing grace period. Play Billing does not report an expiry. */
  expiresAtMs?: number;
};

/** Promises reject with the code `cancelled`, `offline`, `already_owned` or `refused`. */
export interface Spec extends TurboModule {
  /** Omits the ids that the store does not offer. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** The subscriptions that are active or pending, from the store's cache on the device. */
  getPurchases(): Promise<StorePurchase[]>;
  /**
   * Shows the payment sheet, and resolves with no purchase if it awaits approval.
   * Only Android reads the replaced subscription. StoreKit replaces the one in the same subscription group.
   */
  purchase(productId: string, replacedProductId: string | null, replacedProof: string | null): Promise<StorePurchase[]>;
  /** iOS: the ids of unfinished transactions. Android: the tokens of paid, unacknowledged purchases. */
  getUnfinishedPurchaseIds(): Promise<string[]>;
  finishPurchase(purchaseId: string): Promise<void>;
  /** iOS: asks the user to authenticate, and reloads the transactions. Android has nothing to reload. */
  syncPurchases(): Promise<void>;
  /** Starts `onPurchasesChanged`. */
  observePurchases(): void;
  /** A change outside `purchase`: a renewal, a refund, an approval or a purchase on another device. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
