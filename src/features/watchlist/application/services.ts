import { API_CLIENT } from '../../../shared/api';
import { CLOCK, subscribeToResumeOrReconnect } from '../../../shared/device';
import { combineSubscriptions, type Container, createToken, type Unsubscribe } from '../../../shared/di';
import { KEY_VALUE_STORAGE } from '../../../shared/storage';
import { SERVER_EVENTS, SESSION_STORE } from '../../account';
import { CATALOG_SERVICE } from '../../catalog';
import { WatchlistService } from './WatchlistService';

export const WATCHLIST_SERVICE = createToken<WatchlistService>('WatchlistService');

export function registerWatchlistServices(container: Container): void {
  container.registerSingleton(
    WATCHLIST_SERVICE,
    () =>
      new WatchlistService({
        apiClient: container.resolve(API_CLIENT),
        storage: container.resolve(KEY_VALUE_STORAGE),
        clock: container.resolve(CLOCK),
        sessionStore: container.resolve(SESSION_STORE),
        catalogStore: container.resolve(CATALOG_SERVICE).store,
      }),
  );
}

export async function startWatchlist(container: Container): Promise<Unsubscribe> {
  const service = container.resolve(WATCHLIST_SERVICE);
  return combineSubscriptions(
    await service.start(),
    container.resolve(SERVER_EVENTS).subscribe('watchlist_changed', () => service.sync()),
    subscribeToResumeOrReconnect(container, () => service.sync()),
  );
}
