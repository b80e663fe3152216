import type { BillingAdapters } from '../../features/billing';

export function createBillingAdapters(): BillingAdapters {
  return {};
}
