import 'react-native-get-random-values';
import 'reflect-metadata';
import '../../../global.css';

import { AppRegistry } from 'react-native';

import { name as appName } from '../../../app.json';
import { refreshCatalogInBackground } from '../../features/catalog';
import { createAppLifecycle } from '../../shared/device/infrastructure/appLifecycle';
import { nativeBackgroundTasks, registerHeadlessTask } from '../../shared/device/infrastructure/backgroundTasks';
import { createCrashReporter } from '../../shared/device/infrastructure/crashReporter';
import { nativeDeviceLocale } from '../../shared/device/infrastructure/deviceLocale';
import { nativeLinks } from '../../shared/device/infrastructure/links';
import { createLocationService } from '../../shared/device/infrastructure/locationService';
import { createNetworkStatus } from '../../shared/device/infrastructure/networkStatus';
import type { Container } from '../../shared/di';
import { createKeyValueStorage } from '../../shared/storage/infrastructure/asyncStorage';
import { App } from '../App';
import { type Adapters, createContainer } from '../container';
import { createAccountAdapters } from './account';
import { createArAdapters } from './ar';
import { createBillingAdapters } from './billing';
import { createMapAdapters } from './map';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    apiConfiguration: { baseUrl: apiUrl.replace(/\/+$/, '') },
    appLifecycle: createAppLifecycle(),
    backgroundTasks: nativeBackgroundTasks,
    clock: { getCurrentTime: () => new Date() },
    crashReporter: createCrashReporter(),
    deviceLocale: nativeDeviceLocale,
    links: nativeLinks,
    locationService: createLocationService(),
    networkStatus: createNetworkStatus(),
    storage: createKeyValueStorage(),
    ...createAccountAdapters(),
    ...createBillingAdapters(),
    ...createArAdapters(),
    ...createMapAdapters(),
  };
}

export function registerApp(adapters: Adapters): Container {
  const container = createContainer(adapters);
  AppRegistry.registerComponent(appName, () => () => <App container={container} />);
  registerHeadlessTask(() => refreshCatalogInBackground(container));
  return container;
}
