import { useStore } from 'zustand';

import { useService } from '../../../shared/di';
import { WATCHLIST_SERVICE } from '../application/services';
import type { WatchItem } from '../domain/watchItem';

export function useWatchItems(): WatchItem[] {
  return useStore(useService(WATCHLIST_SERVICE).store, state => state.items);
}

export function useIsWaitingToSync(): boolean {
  return false;
}
