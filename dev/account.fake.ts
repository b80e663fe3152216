import type { FakeOptions } from './fakeOptions';

export function createAccountFakes(_options: FakeOptions) {
  return {};
}
