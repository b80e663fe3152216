import { SETTINGS_STORE } from '../src/features/settings';
import type { Container } from '../src/shared/di';
import type { KeyValueStorage } from '../src/shared/storage';
import { createAccountFakes } from './account.fake';
import { createArFakes } from './ar.fake';
import { createBillingFakes } from './billing.fake';
import { createDeviceFakes } from './device.fake';
import type { FakeOptions } from './fakeOptions';
import { createMapFakes } from './map.fake';

/**
 * A fake for every port except storage and the API, which differ between the preview and Jest.
 * With `storage`, purchases survive a reload.
 */
export function createFakes(options: FakeOptions, storage?: KeyValueStorage) {
  return {
    ...createDeviceFakes(options),
    ...createAccountFakes(options),
    ...createBillingFakes(options, storage),
    ...createArFakes(options),
    ...createMapFakes(options),
  };
}

export type Fakes = ReturnType<typeof createFakes>;

export async function applyInitialSettings(container: Container, { demoMode }: FakeOptions): Promise<void> {
  if (demoMode !== undefined) {
    const store = container.resolve(SETTINGS_STORE);
    await store.load();
    await store.update(settings => ({ ...settings, demoMode: demoMode !== 'false' && demoMode !== '0' }));
  }
}
