import { delMany, getMany, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/shared/storage';

/** IndexedDB, because a snapshot exceeds the quota of localStorage. */
export const browserStorage: KeyValueStorage = {
  async getMany(keys) {
    const values = await getMany<string | undefined>(keys);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: entries => setMany(Object.entries(entries)),
  removeMany: keys => delMany(keys),
};
