import { type Container, createToken } from '../../../shared/di';
import { createPersistedStore, KEY_VALUE_STORAGE, type PersistedStore } from '../../../shared/storage';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../domain/settings';

export const SETTINGS_STORE = createToken<PersistedStore<Settings>>('SettingsStore');

export function registerSettingsServices(container: Container): void {
  container.registerSingleton(SETTINGS_STORE, () =>
    createPersistedStore(container.resolve(KEY_VALUE_STORAGE), {
      name: 'settings',
      formatVersion: 1,
      schema: settingsSchema,
      initialState: DEFAULT_SETTINGS,
    }),
  );
}
