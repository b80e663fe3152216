import type { FakeApi } from './api.fake';

export function addBillingRoutes(_api: FakeApi) {
  return {};
}
