import { combineSubscriptions, type Container, type Unsubscribe } from '../di';
import { APP_LIFECYCLE, NETWORK_STATUS } from './ports';

/** Calls `listener` when the app returns to the foreground or the network comes back. */
export function subscribeToResumeOrReconnect(container: Container, listener: () => void): Unsubscribe {
  return combineSubscriptions(
    container.resolve(APP_LIFECYCLE).subscribe(({ isForeground }) => isForeground && listener()),
    container.resolve(NETWORK_STATUS).subscribe(({ isOnline }) => isOnline && listener()),
  );
}
