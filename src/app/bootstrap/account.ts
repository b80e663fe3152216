import type { AccountAdapters } from '../../features/account';

export function createAccountAdapters(): AccountAdapters {
  return {};
}
