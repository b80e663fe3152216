import type { FakeOptions } from './fakeOptions';

export function createMapFakes(_options: FakeOptions) {
  return {};
}
