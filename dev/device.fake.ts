import { createStore } from 'zustand';

import type {
  BackgroundTasks,
  Clock,
  CrashReporter,
  Links,
  LocationPermission,
  LocationService,
  Position,
} from '../src/shared/device';
import type { Unsubscribe } from '../src/shared/di';
import type { FakeOptions } from './fakeOptions';

const DEFAULT_POSITION = { lat: 25.196, lon: 55.2745, accuracyM: 5 };

export class FakeClock implements Clock {
  private fixedTime: Date | null = null;

  getCurrentTime(): Date {
    return this.fixedTime ?? new Date();
  }

  setTime(isoTime: string): void {
    this.fixedTime = new Date(isoTime);
  }
}

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  reportError(error: unknown): void {
    this.errors.push(error);
  }
}

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  settingsOpenCount = 0;
  private readonly listeners = new Set<(url: string) => void>();

  constructor(private readonly launchUrl?: string) {}

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  subscribeToIncomingUrls(listener: (url: string) => void): Unsubscribe {
    this.listeners.add(listener);
    if (this.launchUrl) {
      listener(this.launchUrl);
    }
    return () => this.listeners.delete(listener);
  }

  receiveUrl(url: string): void {
    this.listeners.forEach(listener => listener(url));
  }
}

export class FakeBackgroundTasks implements BackgroundTasks {
  task: (() => Promise<void>) | null = null;

  async schedulePeriodicTask(task: () => Promise<void>): Promise<void> {
    this.task = task;
  }
}

/** `pending` never gives a position, and `unavailable` reports that location services are off. */
type PositionState = Position | 'pending' | 'unavailable';

export class FakeLocationService implements LocationService {
  /** What the user answers to the system's prompt. */
  promptAnswer: LocationPermission = 'granted';
  private readonly watchers = new Set<() => void>();

  constructor(
    public permission: LocationPermission,
    private position: PositionState,
  ) {}

  get watcherCount(): number {
    return this.watchers.size;
  }

  async checkPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined' || this.permission === 'approximate') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  watchPosition(onPosition: (position: Position) => void, onUnavailable: () => void): Unsubscribe {
    const notify = (): void => {
      if (this.position === 'unavailable') {
        onUnavailable();
      } else if (this.position !== 'pending') {
        onPosition(this.position);
      }
    };
    this.watchers.add(notify);
    void Promise.resolve().then(() => this.watchers.has(notify) && notify());
    return () => this.watchers.delete(notify);
  }

  setPosition(position: PositionState): void {
    this.position = position;
    this.watchers.forEach(notify => notify());
  }
}

function createLocationService(options: FakeOptions): FakeLocationService {
  const permission = options.locationPermission ?? (options.lat ? 'granted' : 'undetermined');
  const position = {
    lat: Number(options.lat ?? DEFAULT_POSITION.lat),
    lon: Number(options.lon ?? DEFAULT_POSITION.lon),
    accuracyM: Number(options.positionAccuracy ?? DEFAULT_POSITION.accuracyM),
  };
  return new FakeLocationService(permission as LocationPermission, (options.position as PositionState) ?? position);
}

export function createDeviceFakes(options: FakeOptions) {
  return {
    appLifecycle: createStore(() => ({ isForeground: true })),
    backgroundTasks: new FakeBackgroundTasks(),
    clock: new FakeClock(),
    crashReporter: new FakeCrashReporter(),
    deviceLocale: { getLanguageCodes: () => [options.language ?? 'en'] },
    links: new FakeLinks(options.link),
    locationService: createLocationService(options),
    networkStatus: createStore(() => ({ isOnline: true })),
  };
}
