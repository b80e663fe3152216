import { API_CLIENT, API_CONFIGURATION } from '../../../shared/api';
import { APP_LIFECYCLE, CRASH_REPORTER, NETWORK_STATUS, subscribeToResumeOrReconnect } from '../../../shared/device';
import { combineSubscriptions, type Container, createToken, type Unsubscribe } from '../../../shared/di';
import { KEY_VALUE_STORAGE } from '../../../shared/storage';
import { CATALOG_SERVICE } from '../../catalog';
import type { AccountAdapters } from './ports';
import { ServerEvents } from './ServerEvents';
import { SessionService } from './SessionService';
import { SessionStorage } from './SessionStorage';
import { SignInService } from './SignInService';

const MIN_REFRESH_DELAY_MS = 2000;
const MAX_REFRESH_DELAY_MS = 30_000;

export type SessionStore = Pick<SessionService['store'], 'getState' | 'getInitialState' | 'subscribe'>;

export const SESSION_SERVICE = createToken<SessionService>('SessionService');
export const SESSION_STORE = createToken<SessionStore>('SessionStore');
export const SIGN_IN_SERVICE = createToken<SignInService>('SignInService');
export const SERVER_EVENTS = createToken<ServerEvents>('ServerEvents');

export function registerAccountServices(container: Container, adapters: AccountAdapters): void {
  container.registerSingleton(
    SESSION_SERVICE,
    () =>
      new SessionService({
        apiClient: container.resolve(API_CLIENT),
        sessionStorage: new SessionStorage(container.resolve(KEY_VALUE_STORAGE), adapters.keychain),
        crashReporter: container.resolve(CRASH_REPORTER),
      }),
  );
  container.registerSingleton(SESSION_STORE, () => container.resolve(SESSION_SERVICE).store);
  container.registerSingleton(
    SIGN_IN_SERVICE,
    () => new SignInService(container.resolve(API_CLIENT), container.resolve(SESSION_SERVICE), adapters),
  );
  container.registerSingleton(
    SERVER_EVENTS,
    () =>
      new ServerEvents({
        baseUrl: container.resolve(API_CONFIGURATION).baseUrl,
        eventStreams: adapters.eventStreams,
        sessionService: container.resolve(SESSION_SERVICE),
        appLifecycle: container.resolve(APP_LIFECYCLE),
        networkStatus: container.resolve(NETWORK_STATUS),
      }),
  );
}

/** Every device receives the event at once, and the random delay spreads their downloads. */
function refreshCatalogWhenPublished(container: Container): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return combineSubscriptions(
    container.resolve(SERVER_EVENTS).subscribe('snapshot_published', () => {
      const delayMs = MIN_REFRESH_DELAY_MS + Math.random() * (MAX_REFRESH_DELAY_MS - MIN_REFRESH_DELAY_MS);
      clearTimeout(timer);
      timer = setTimeout(() => container.resolve(CATALOG_SERVICE).refresh(), delayMs);
    }),
    () => clearTimeout(timer),
  );
}

export async function startAccount(container: Container): Promise<Unsubscribe> {
  const sessionService = container.resolve(SESSION_SERVICE);
  await sessionService.load();
  void sessionService.revokeTokens();
  return combineSubscriptions(
    sessionService.interceptRequests(),
    subscribeToResumeOrReconnect(container, () => sessionService.revokeTokens()),
    refreshCatalogWhenPublished(container),
    container.resolve(SERVER_EVENTS).start(),
  );
}
