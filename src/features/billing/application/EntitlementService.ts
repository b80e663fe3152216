import type { AxiosInstance } from 'axios';

import type { Clock, CrashReporter } from '../../../shared/device';
import type { PersistedStore } from '../../../shared/storage';
import { FREE_ENTITLEMENT } from '../domain/entitlement';
import type { Plan, PlanId } from '../domain/plans';
import type { BillingService, VerifiableEntitlement } from './BillingService';
import { fetchAccountEntitlement, submitProof } from './entitlementApi';
import { type EntitlementCache, selectEntitlement } from './entitlementCache';

interface Dependencies {
  apiClient: AxiosInstance;
  billingService: BillingService;
  cache: PersistedStore<EntitlementCache>;
  clock: Clock;
  crashReporter: CrashReporter;
}

/** Keeps the cached entitlements of the store and of the account current. A failed refresh leaves them as they are. */
export class EntitlementService {
  private proof: string | null = null;
  private submittedProof: string | null = null;
  private storeRevision = 0;
  private lastAccountSync: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {}

  getPlan(): Plan {
    const { cache, clock } = this.dependencies;
    return selectEntitlement(cache.getState(), clock.getCurrentTime()).plan;
  }

  /** Null signs out. The store's entitlement stays, whoever is signed in. */
  setAccountId(accountId: string | null): void {
    if (accountId !== this.dependencies.cache.getState().accountId) {
      this.submittedProof = null;
      this.updateCache({ accountId, accountEntitlement: FREE_ENTITLEMENT });
      void this.syncAccount();
    }
  }

  /** Never rejects. */
  async refresh(): Promise<void> {
    const revision = ++this.storeRevision;
    try {
      const current = await this.dependencies.billingService.currentEntitlement();
      // A purchase or a later refresh has a newer answer.
      if (revision === this.storeRevision) {
        this.setStoreEntitlement(current);
      }
    } catch {
      // The store is offline or refusing, and the cached entitlement stays until it expires.
    }
    await this.syncAccount();
  }

  async purchase(planId: PlanId): Promise<'purchased' | 'pending'> {
    const result = await this.dependencies.billingService.purchase(planId);
    if (result === 'pending') {
      return 'pending';
    }
    this.setStoreEntitlement(result);
    void this.syncAccount();
    return 'purchased';
  }

  /** Resolves with the plan that the store account owns. */
  async restore(): Promise<Plan> {
    const restored = await this.dependencies.billingService.restore();
    this.setStoreEntitlement(restored);
    this.submittedProof = null;
    void this.syncAccount();
    return restored?.entitlement.plan ?? 'FREE';
  }

  /** Never rejects: the next launch, resume or reconnection retries. Calls run in order. */
  syncAccount(): Promise<void> {
    this.lastAccountSync = this.lastAccountSync.then(() => this.exchangeWithServer()).catch(() => {});
    return this.lastAccountSync;
  }

  private async exchangeWithServer(): Promise<void> {
    const { apiClient, billingService, cache } = this.dependencies;
    const { accountId } = cache.getState();
    const { proof } = this;
    const isSameAccount = (): boolean => cache.getState().accountId === accountId;
    if (accountId === null) {
      return;
    }
    // Once per proof. Otherwise two accounts on one store account would take the purchase from each other forever.
    if (proof !== null && proof !== this.submittedProof) {
      await submitProof(apiClient, billingService.store, proof);
      if (!isSameAccount()) {
        return;
      }
      this.submittedProof = proof;
    }
    const accountEntitlement = await fetchAccountEntitlement(apiClient);
    if (isSameAccount()) {
      this.updateCache({ accountEntitlement });
    }
  }

  private setStoreEntitlement(current: VerifiableEntitlement | null): void {
    this.storeRevision += 1;
    this.proof = current?.proof ?? null;
    this.updateCache({ storeEntitlement: current?.entitlement ?? FREE_ENTITLEMENT });
  }

  /** A failed write must not fail a purchase: the store reports it again at the next launch. */
  private updateCache(changes: Partial<EntitlementCache>): void {
    const { cache, crashReporter } = this.dependencies;
    cache.update(state => ({ ...state, ...changes })).catch(error => crashReporter.reportError(error));
  }
}
