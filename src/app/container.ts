import { type AccountAdapters, registerAccountServices, startAccount } from '../features/account';
import { type ArAdapters, registerArServices } from '../features/ar';
import { type BillingAdapters, registerBillingServices, startBilling } from '../features/billing';
import { registerCatalogServices, startCatalog } from '../features/catalog';
import { registerCostsServices, startCosts } from '../features/costs';
import { type MapAdapters, registerMapServices } from '../features/map';
import { registerSearchServices, startSearch } from '../features/search';
import { registerSettingsServices } from '../features/settings';
import { registerWatchlistServices, startWatchlist } from '../features/watchlist';
import { API_CLIENT, API_CONFIGURATION, type ApiConfiguration, createApiClient } from '../shared/api';
import { type DeviceAdapters, registerDeviceAdapters } from '../shared/device';
import { combineSubscriptions, Container, type Unsubscribe } from '../shared/di';
import { KEY_VALUE_STORAGE, type KeyValueStorage } from '../shared/storage';
import { createI18n, I18N, startLanguage } from './i18n';

/** Everything that an entry point supplies: native adapters in production, fakes in development and tests. */
export type Adapters = DeviceAdapters &
  AccountAdapters &
  BillingAdapters &
  ArAdapters &
  MapAdapters & { apiConfiguration: ApiConfiguration; storage: KeyValueStorage };

// In dependency order. Each resolves once its stored state is loaded, without waiting for the network.
const SERVICE_STARTERS = [
  startLanguage,
  startCatalog,
  startAccount,
  startBilling,
  startCosts,
  startWatchlist,
  startSearch,
];

export function createContainer(adapters: Adapters): Container {
  const container = new Container();
  container.registerValue(KEY_VALUE_STORAGE, adapters.storage);
  container.registerValue(API_CONFIGURATION, adapters.apiConfiguration);
  container.registerSingleton(API_CLIENT, () => createApiClient(adapters.apiConfiguration));
  container.registerSingleton(I18N, () => createI18n(container));
  registerDeviceAdapters(container, adapters);
  registerSettingsServices(container);
  registerCatalogServices(container);
  registerAccountServices(container, adapters);
  registerBillingServices(container, adapters);
  registerCostsServices(container);
  registerWatchlistServices(container);
  registerArServices(container, adapters);
  registerMapServices(container, adapters);
  registerSearchServices(container);
  return container;
}

/** Returns the function that stops the services. If one fails to start, those before it are stopped. */
export async function startServices(container: Container): Promise<Unsubscribe> {
  const subscriptions: Unsubscribe[] = [];
  try {
    for (const startService of SERVICE_STARTERS) {
      subscriptions.push(await startService(container));
    }
    return combineSubscriptions(...subscriptions);
  } catch (error) {
    subscriptions.forEach(unsubscribe => unsubscribe());
    throw error;
  }
}
