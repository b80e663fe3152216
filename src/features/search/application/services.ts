import * as v from 'valibot';

import { type Container, createToken, type Unsubscribe } from '../../../shared/di';
import { createPersistedStore, KEY_VALUE_STORAGE, type PersistedStore } from '../../../shared/storage';

export const RECENT_QUERIES_STORE = createToken<PersistedStore<string[]>>('RecentQueriesStore');

export function registerSearchServices(container: Container): void {
  container.registerSingleton(RECENT_QUERIES_STORE, () =>
    createPersistedStore(container.resolve(KEY_VALUE_STORAGE), {
      name: 'recentQueries',
      formatVersion: 1,
      schema: v.array(v.string()),
      initialState: [],
    }),
  );
}

export async function startSearch(container: Container): Promise<Unsubscribe> {
  await container.resolve(RECENT_QUERIES_STORE).load();
  return () => {};
}
