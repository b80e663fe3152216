import { API_CLIENT } from '../../../shared/api';
import { BACKGROUND_TASKS, CLOCK, subscribeToResumeOrReconnect } from '../../../shared/device';
import { type Container, createToken, type Unsubscribe } from '../../../shared/di';
import { KEY_VALUE_STORAGE } from '../../../shared/storage';
import { SETTINGS_STORE } from '../../settings';
import { CatalogService } from './CatalogService';

export const CATALOG_SERVICE = createToken<CatalogService>('CatalogService');

export function registerCatalogServices(container: Container): void {
  container.registerSingleton(
    CATALOG_SERVICE,
    () =>
      new CatalogService({
        apiClient: container.resolve(API_CLIENT),
        storage: container.resolve(KEY_VALUE_STORAGE),
        settingsStore: container.resolve(SETTINGS_STORE),
        clock: container.resolve(CLOCK),
      }),
  );
}

/** The background task. It can run without the user interface, so it loads the stored state itself. */
export async function refreshCatalogInBackground(container: Container): Promise<void> {
  const service = container.resolve(CATALOG_SERVICE);
  await service.load();
  await service.refreshIfStale();
}

export async function startCatalog(container: Container): Promise<Unsubscribe> {
  const service = container.resolve(CATALOG_SERVICE);
  await service.load();
  void service.refreshIfStale();
  container
    .resolve(BACKGROUND_TASKS)
    .schedulePeriodicTask(() => refreshCatalogInBackground(container))
    // The user can turn background refresh off. Launch and resume then refresh the snapshot.
    .catch(() => {});
  return subscribeToResumeOrReconnect(container, () => service.refreshIfStale());
}
