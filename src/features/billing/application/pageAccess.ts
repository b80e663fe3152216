import { CLOCK, CRASH_REPORTER } from '../../../shared/device';
import { type Container, createToken } from '../../../shared/di';
import { consumePage, getCurrentQuota } from '../domain/pageQuota';
import { ENTITLEMENT_SERVICE, PAGE_QUOTA_STORE } from './tokens';

/** Returns whether the building's page may open, and on Free counts it against today's quota. */
export type RequestPageAccess = (buildingId: string) => boolean;

export const REQUEST_PAGE_ACCESS = createToken<RequestPageAccess>('RequestPageAccess');

export function requestPageAccess(container: Container, buildingId: string): boolean {
  if (container.resolve(ENTITLEMENT_SERVICE).getPlan() !== 'FREE') {
    return true;
  }
  const store = container.resolve(PAGE_QUOTA_STORE);
  const quota = consumePage(getCurrentQuota(store.getState(), container.resolve(CLOCK).getCurrentTime()), buildingId);
  if (quota !== null && quota !== store.getState()) {
    store.update(() => quota).catch(error => container.resolve(CRASH_REPORTER).reportError(error));
  }
  return quota !== null;
}
