import { useSyncExternalStore } from 'react';

import { useService } from '../di';
import { APP_LIFECYCLE, NETWORK_STATUS } from './ports';

export function useIsOnline(): boolean {
  const networkStatus = useService(NETWORK_STATUS);
  return useSyncExternalStore(networkStatus.subscribe, () => networkStatus.getState().isOnline);
}

export function useIsForeground(): boolean {
  const appLifecycle = useService(APP_LIFECYCLE);
  return useSyncExternalStore(appLifecycle.subscribe, () => appLifecycle.getState().isForeground);
}
