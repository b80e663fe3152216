import type { FakeApi } from './api.fake';

export function addAccountRoutes(_api: FakeApi) {
  return {};
}
