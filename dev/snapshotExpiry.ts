import { SETTINGS_STORE } from '../src/features/settings';
import type { Container } from '../src/shared/di';

/** Makes the launch ask for a new snapshot, because `npm run dev` can publish other data at any time. */
export async function expireSnapshot(container: Container): Promise<void> {
  const store = container.resolve(SETTINGS_STORE);
  await store.load();
  await store.update(settings => ({ ...settings, lastSyncAt: null }));
}
