import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand';

import { type Container, createToken, type Unsubscribe } from '../../../shared/di';
import type { WatchItem } from '../domain/watchItem';

function createWatchlistService() {
  const store = createStore(() => ({ items: [] as WatchItem[] }));
  return {
    store,
    async addBuilding(buildingId: string, buildingName: string | null): Promise<void> {
      const item = { id: createUuid(), userId: null, buildingId, buildingName, addedAt: new Date().toISOString() };
      store.setState(({ items }) => ({ items: [...items, item] }));
    },
    async removeBuilding(buildingId: string): Promise<void> {
      store.setState(({ items }) => ({ items: items.filter(item => item.buildingId !== buildingId) }));
    },
  };
}

export const WATCHLIST_SERVICE = createToken<ReturnType<typeof createWatchlistService>>('WatchlistService');

export function registerWatchlistServices(container: Container): void {
  container.registerSingleton(WATCHLIST_SERVICE, createWatchlistService);
}

export async function startWatchlist(_container: Container): Promise<Unsubscribe> {
  return () => {};
}
