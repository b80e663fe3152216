import { PRODUCTS } from '../src/features/billing/domain/plans';
import type { ApiSchemas } from '../src/shared/api';
import type { FakeApi } from './api.fake';
import type { FakeTransaction } from './billing.fake';

/** One entitlement, which every signed-in account gets. Tests can read and replace it. */
export function addBillingRoutes(api: FakeApi) {
  const state: { entitlement: ApiSchemas['EntitlementResponse'] } = {
    entitlement: { plan: 'FREE', period: 'NONE', expiresAt: null, store: null },
  };
  api.addRoute('GET', '/entitlement', () => ({ data: state.entitlement }));
  api.addRoute('POST', '/purchases/apple', ({ body }) => {
    const { signedTransaction } = body as ApiSchemas['ApplePurchaseRequest'];
    const { productId, expiresAt }: FakeTransaction = JSON.parse(signedTransaction);
    state.entitlement = { ...PRODUCTS[productId], expiresAt, store: 'APPLE' };
    return { data: state.entitlement };
  });
  return state;
}
