import type { Container } from '../di';
import * as ports from './ports';

export interface DeviceAdapters {
  appLifecycle: ports.ObservableValue<{ isForeground: boolean }>;
  backgroundTasks: ports.BackgroundTasks;
  clock: ports.Clock;
  crashReporter: ports.CrashReporter;
  deviceLocale: ports.DeviceLocale;
  links: ports.Links;
  locationService: ports.LocationService;
  networkStatus: ports.ObservableValue<{ isOnline: boolean }>;
}

export function registerDeviceAdapters(container: Container, adapters: DeviceAdapters): void {
  container.registerValue(ports.APP_LIFECYCLE, adapters.appLifecycle);
  container.registerValue(ports.BACKGROUND_TASKS, adapters.backgroundTasks);
  container.registerValue(ports.CLOCK, adapters.clock);
  container.registerValue(ports.CRASH_REPORTER, adapters.crashReporter);
  container.registerValue(ports.DEVICE_LOCALE, adapters.deviceLocale);
  container.registerValue(ports.LINKS, adapters.links);
  container.registerValue(ports.LOCATION_SERVICE, adapters.locationService);
  container.registerValue(ports.NETWORK_STATUS, adapters.networkStatus);
}
