import type { AxiosInstance } from 'axios';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import type { ApiSchemas } from '../../../shared/api';
import type { Clock } from '../../../shared/device';
import { combineSubscriptions, type Unsubscribe } from '../../../shared/di';
import { createPersistedStore, type KeyValueStorage, type PersistedStore } from '../../../shared/storage';
import { type Account, getBackoffDelayMs, type SessionStore } from '../../account';
import type { Catalog } from '../../catalog';
import { watchItemSchema } from '../domain/watchItem';
import {
  addItem,
  applyServerItems,
  detachFromAccount,
  EMPTY_WATCHLIST,
  hasPendingChanges,
  removeItem,
  selectPendingChanges,
  updateBuildingNames,
  type WatchlistState,
  watchlistStateSchema,
} from '../domain/watchlistState';

const responseSchema = v.object({ items: v.array(v.pick(watchItemSchema, ['id', 'buildingId', 'addedAt'])) });

export interface WatchlistDependencies {
  apiClient: AxiosInstance;
  storage: KeyValueStorage;
  clock: Clock;
  sessionStore: SessionStore;
  catalogStore: Pick<StoreApi<{ catalog: Catalog | null }>, 'getState' | 'subscribe'>;
}

/** Changes the device's watchlist at once, and sends the changes to the account when the server can be reached. */
export class WatchlistService {
  readonly store: PersistedStore<WatchlistState>;
  readonly syncStatus = createStore(() => ({ failureCount: 0 }));

  private isStarted = false;
  private isSyncRequested = false;
  private syncing: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: WatchlistDependencies) {
    this.store = createPersistedStore(dependencies.storage, {
      name: 'watchlist',
      formatVersion: 1,
      schema: watchlistStateSchema,
      initialState: EMPTY_WATCHLIST,
    });
  }

  async start(): Promise<Unsubscribe> {
    const { sessionStore, catalogStore } = this.dependencies;
    await this.store.load();
    this.isStarted = true;
    void this.sync();
    return combineSubscriptions(
      sessionStore.subscribe(({ account }) => (account ? this.sync() : this.updateInBackground(detachFromAccount))),
      catalogStore.subscribe(({ catalog }, previous) => {
        if (catalog !== previous.catalog) {
          this.updateInBackground(state => this.addNames(state));
        }
      }),
      () => {
        this.isStarted = false;
        clearTimeout(this.retryTimer);
      },
    );
  }

  /** Rejects if the device could not store the change. */
  addBuilding(buildingId: string, buildingName: string | null): Promise<void> {
    const addedAt = this.dependencies.clock.getCurrentTime().toISOString();
    const item = { id: createUuid(), userId: null, buildingId, buildingName, addedAt };
    return this.updateAndSync(state => addItem(state, item));
  }

  /** Rejects if the device could not store the change. */
  removeBuilding(buildingId: string): Promise<void> {
    return this.updateAndSync(state => removeItem(state, buildingId, this.getAccount()?.id ?? null));
  }

  /** Never rejects: a failure schedules a retry. A call during a sync causes one more request after it. */
  sync(): Promise<void> {
    this.isSyncRequested = true;
    this.syncing ??= this.runRequestedSyncs();
    return this.syncing;
  }

  private getAccount(): Account | null {
    return this.isStarted ? this.dependencies.sessionStore.getState().account : null;
  }

  private async runRequestedSyncs(): Promise<void> {
    do {
      this.isSyncRequested = false;
      clearTimeout(this.retryTimer);
      try {
        await this.exchangeChanges();
        this.syncStatus.setState({ failureCount: 0 });
      } catch {
        this.scheduleRetry();
      }
    } while (this.isSyncRequested);
    this.syncing = null;
  }

  private async exchangeChanges(): Promise<void> {
    const account = this.getAccount();
    if (!account) {
      return;
    }
    const { apiClient } = this.dependencies;
    const changes = selectPendingChanges(this.store.getState(), account.id) satisfies ApiSchemas['WatchlistChanges'];
    const response = await (hasPendingChanges(this.store.getState(), account.id)
      ? apiClient.put('/watchlist', changes)
      : apiClient.get('/watchlist'));
    // The user can sign out, or in to another account, during the request.
    if (this.getAccount() === account) {
      const { items } = v.parse(responseSchema, response.data);
      await this.updateIfChanged(state => this.addNames(applyServerItems(state, account.id, changes, items)));
      this.isSyncRequested ||= hasPendingChanges(this.store.getState(), account.id);
    }
  }

  private scheduleRetry(): void {
    if (this.getAccount()) {
      const failureCount = this.syncStatus.getState().failureCount + 1;
      this.syncStatus.setState({ failureCount });
      this.retryTimer = setTimeout(() => this.sync(), getBackoffDelayMs(failureCount));
    }
  }

  private addNames(state: WatchlistState): WatchlistState {
    const { catalog } = this.dependencies.catalogStore.getState();
    return updateBuildingNames(state, buildingId => catalog?.getBuilding(buildingId)?.name);
  }

  private updateAndSync(getNextState: (state: WatchlistState) => WatchlistState): Promise<void> {
    const write = this.store.update(getNextState);
    void this.sync();
    return write;
  }

  /** Most replies change nothing, and then the list is neither rendered nor stored again. */
  private async updateIfChanged(getNextState: (state: WatchlistState) => WatchlistState): Promise<void> {
    const state = this.store.getState();
    const nextState = getNextState(state);
    if (JSON.stringify(nextState) !== JSON.stringify(state)) {
      await this.store.update(() => nextState);
    }
  }

  private updateInBackground(getNextState: (state: WatchlistState) => WatchlistState): void {
    // If this write fails, the next one stores the change.
    this.updateIfChanged(getNextState).catch(() => {});
  }
}
