import { type Container, createToken, type Unsubscribe } from '../../../shared/di';
import { createPersistedStore, KEY_VALUE_STORAGE, type PersistedStore } from '../../../shared/storage';
import { type CostPreferences, costPreferencesSchema } from '../domain/assumptions';

export const COST_PREFERENCES_STORE = createToken<PersistedStore<CostPreferences>>('CostPreferencesStore');

export function registerCostsServices(container: Container): void {
  container.registerSingleton(COST_PREFERENCES_STORE, () =>
    createPersistedStore(container.resolve(KEY_VALUE_STORAGE), {
      name: 'costPreferences',
      formatVersion: 1,
      schema: costPreferencesSchema,
      initialState: { edits: {}, isFurnished: false },
    }),
  );
}

export async function startCosts(container: Container): Promise<Unsubscribe> {
  await container.resolve(COST_PREFERENCES_STORE).load();
  return () => {};
}
