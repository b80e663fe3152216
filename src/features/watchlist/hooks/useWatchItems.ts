import { useStore } from 'zustand';

import { useService } from '../../../shared/di';
import { useSession } from '../../account';
import { WATCHLIST_SERVICE } from '../application/services';
import type { WatchItem } from '../domain/watchItem';
import { hasPendingChanges } from '../domain/watchlistState';

export function useWatchItems(): WatchItem[] {
  return useStore(useService(WATCHLIST_SERVICE).store, state => state.items);
}

/** True when the account lacks changes and the last attempt to send them failed. */
export function useIsWaitingToSync(): boolean {
  const service = useService(WATCHLIST_SERVICE);
  const { account } = useSession();
  const hasSyncFailed = useStore(service.syncStatus, status => status.failureCount > 0);
  return useStore(service.store, state => hasSyncFailed && account !== null && hasPendingChanges(state, account.id));
}
