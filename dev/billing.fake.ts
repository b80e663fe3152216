import type { FakeOptions } from './fakeOptions';

export function createBillingFakes(_options: FakeOptions) {
  return {};
}
