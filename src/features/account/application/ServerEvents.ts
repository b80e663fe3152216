import type { ObservableValue } from '../../../shared/device';
import { combineSubscriptions, type Unsubscribe } from '../../../shared/di';
import { getBackoffDelayMs } from '../domain/backoff';
import type { EventStreams, ServerEventType, StreamEventName } from './ports';
import { HTTP_UNAUTHORIZED, type SessionService } from './SessionService';

// The server pings every 20 s, so a stream without events for this long is dead.
const IDLE_TIMEOUT_MS = 50_000;

export interface ServerEventsDependencies {
  baseUrl: string;
  eventStreams: EventStreams;
  sessionService: SessionService;
  appLifecycle: ObservableValue<{ isForeground: boolean }>;
  networkStatus: ObservableValue<{ isOnline: boolean }>;
}

/** Keeps one event stream open while the app is signed in, online and in the foreground. */
export class ServerEvents {
  private readonly subscriptions = new Set<{ eventType: ServerEventType; listener: () => void }>();
  private closeStream: Unsubscribe | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly dependencies: ServerEventsDependencies) {}

  /** `listener` is also called whenever the stream opens, because the server replays no events. */
  subscribe(eventType: ServerEventType, listener: () => void): Unsubscribe {
    const subscription = { eventType, listener };
    this.subscriptions.add(subscription);
    return () => this.subscriptions.delete(subscription);
  }

  start(): Unsubscribe {
    const { sessionService, appLifecycle, networkStatus } = this.dependencies;
    const reconnect = (): void => {
      this.failureCount = 0;
      this.connect();
    };
    reconnect();
    return combineSubscriptions(
      sessionService.store.subscribe(reconnect),
      appLifecycle.subscribe(reconnect),
      networkStatus.subscribe(reconnect),
      () => this.disconnect(),
    );
  }

  private connect(): void {
    const { baseUrl, eventStreams, sessionService, appLifecycle, networkStatus } = this.dependencies;
    const authorization = sessionService.getAuthorization();
    this.disconnect();
    if (!authorization || !appLifecycle.getState().isForeground || !networkStatus.getState().isOnline) {
      return;
    }
    this.restartIdleTimer();
    this.closeStream = eventStreams.openStream({
      url: `${baseUrl}/events`,
      headers: { Authorization: authorization },
      onEvent: name =>
        name === 'session_revoked' ? sessionService.dropRejectedSession(authorization) : this.handleEvent(name),
      onError: status =>
        status === HTTP_UNAUTHORIZED ? sessionService.dropRejectedSession(authorization) : this.scheduleReconnect(),
    });
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    this.closeStream?.();
    this.closeStream = null;
  }

  private handleEvent(name: StreamEventName): void {
    this.failureCount = 0;
    this.restartIdleTimer();
    for (const { eventType, listener } of this.subscriptions) {
      if (name === eventType || name === 'ready') {
        listener();
      }
    }
  }

  private restartIdleTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), IDLE_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.failureCount += 1;
    this.timer = setTimeout(() => this.connect(), getBackoffDelayMs(this.failureCount));
  }
}
