import type { AxiosInstance } from 'axios';
import * as v from 'valibot';
import { createStore } from 'zustand';

import type { Clock } from '../../../shared/device';
import { type KeyValueStorage, type PersistedStore, StoredDocument } from '../../../shared/storage';
import type { Settings } from '../../settings';
import { type Catalog, createCatalog } from '../domain/catalog';
import { snapshotSchema } from '../domain/snapshot';
import { downloadSnapshot, type TaggedSnapshot } from './snapshotApi';

const MAX_SNAPSHOT_AGE_MS = 24 * 60 * 60 * 1000;

export interface CatalogState {
  catalog: Catalog | null;
  /** From 0 to 1 while a refresh runs, otherwise null. */
  downloadProgress: number | null;
  hasRefreshFailed: boolean;
}

export interface CatalogDependencies {
  apiClient: AxiosInstance;
  storage: KeyValueStorage;
  settingsStore: PersistedStore<Settings>;
  clock: Clock;
}

/** Keeps the device's copy of the snapshot current. A failed refresh leaves the copy as it is. */
export class CatalogService {
  readonly store = createStore<CatalogState>(() => ({
    catalog: null,
    downloadProgress: null,
    hasRefreshFailed: false,
  }));

  private readonly document: StoredDocument<TaggedSnapshot>;
  private storedEtag: string | null = null;
  private refreshing: Promise<void> | null = null;

  constructor(private readonly dependencies: CatalogDependencies) {
    this.document = new StoredDocument(dependencies.storage, {
      name: 'snapshot',
      formatVersion: 1,
      schema: v.object({ etag: v.nullable(v.string()), snapshot: snapshotSchema }),
    });
  }

  async load(): Promise<void> {
    await this.dependencies.settingsStore.load();
    const stored = this.store.getState().catalog ? null : await this.document.read();
    if (stored) {
      this.storedEtag = stored.etag;
      this.store.setState({ catalog: createCatalog(stored.snapshot) });
    }
  }

  async refreshIfStale(): Promise<void> {
    if (this.isStale()) {
      await this.refresh();
    }
  }

  /** Never rejects. Calls made during a refresh share it. */
  refresh(): Promise<void> {
    this.refreshing ??= this.replaceSnapshot()
      .then(
        () => this.store.setState({ downloadProgress: null, hasRefreshFailed: false }),
        () => this.store.setState({ downloadProgress: null, hasRefreshFailed: true }),
      )
      .finally(() => {
        this.refreshing = null;
      });
    return this.refreshing;
  }

  private isStale(): boolean {
    const { settingsStore, clock } = this.dependencies;
    const { catalog, hasRefreshFailed } = this.store.getState();
    const { lastSyncAt } = settingsStore.getState();
    if (!catalog || !lastSyncAt || hasRefreshFailed) {
      return true;
    }
    const ageMs = clock.getCurrentTime().getTime() - Date.parse(lastSyncAt);
    // A negative age means that the device's clock was set back.
    return ageMs < 0 || ageMs >= MAX_SNAPSHOT_AGE_MS;
  }

  private async replaceSnapshot(): Promise<void> {
    const { apiClient, settingsStore, clock } = this.dependencies;
    this.store.setState({ downloadProgress: 0 });
    const downloaded = await downloadSnapshot(apiClient, this.storedEtag, downloadProgress => {
      // axios throttles progress events, so the last one can arrive after the response.
      if (this.refreshing) {
        this.store.setState({ downloadProgress });
      }
    });
    if (downloaded) {
      this.store.setState({ catalog: createCatalog(downloaded.snapshot) });
      await this.document.write(downloaded);
      this.storedEtag = downloaded.etag;
    }
    await settingsStore.update(settings => ({ ...settings, lastSyncAt: clock.getCurrentTime().toISOString() }));
  }
}
