import { Platform } from 'react-native';

import type { BillingAdapters } from '../../features/billing';
import { StoreBillingService } from '../../features/billing/infrastructure/StoreBillingService';
import NativeStoreBilling from '../../specs/NativeStoreBilling';

export function createBillingAdapters(): BillingAdapters {
  return { billingService: new StoreBillingService(Platform.OS === 'ios' ? 'APPLE' : 'GOOGLE', NativeStoreBilling) };
}
