import { createToken, type Unsubscribe } from '../di';
import type { Coordinate } from '../geo';

/** A value that changes outside the app. Listeners are called on each change. */
export interface ObservableValue<Value> {
  getState(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface Clock {
  getCurrentTime(): Date;
}

export interface CrashReporter {
  /** Never throws: a report that cannot be delivered is dropped. */
  reportError(error: unknown): void;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Reports the URL that launched the app, and each one that opens it later. */
  subscribeToIncomingUrls(listener: (url: string) => void): Unsubscribe;
}

export interface BackgroundTasks {
  /** The system decides when the task runs, and may never run it. */
  schedulePeriodicTask(task: () => Promise<void>): Promise<void>;
}

export interface DeviceLocale {
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
}

export interface Position extends Coordinate {
  accuracyM: number;
}

/** `undetermined` can still be requested; `blocked` changes only in system settings. */
export type LocationPermission = 'undetermined' | 'blocked' | 'approximate' | 'granted';

export interface LocationService {
  checkPermission(): Promise<LocationPermission>;
  /** Asks for precise location, also when approximate location is already allowed. */
  requestPermission(): Promise<LocationPermission>;
  /** `onUnavailable` is called when location services are off or give no position. */
  watchPosition(onPosition: (position: Position) => void, onUnavailable: () => void): Unsubscribe;
}

export const CLOCK = createToken<Clock>('Clock');
export const CRASH_REPORTER = createToken<CrashReporter>('CrashReporter');
export const LINKS = createToken<Links>('Links');
export const BACKGROUND_TASKS = createToken<BackgroundTasks>('BackgroundTasks');
export const DEVICE_LOCALE = createToken<DeviceLocale>('DeviceLocale');
export const LOCATION_SERVICE = createToken<LocationService>('LocationService');
export const NETWORK_STATUS = createToken<ObservableValue<{ isOnline: boolean }>>('NetworkStatus');
export const APP_LIFECYCLE = createToken<ObservableValue<{ isForeground: boolean }>>('AppLifecycle');
