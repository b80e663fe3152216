import { type AxiosInstance, isAxiosError } from 'axios';

import type { ApiSchemas } from '../../../shared/api';
import type { Entitlement, Store } from '../domain/entitlement';

type EntitlementResponse = ApiSchemas['EntitlementResponse'];

// The proof is invalid, the store is disabled on the server, or the request is malformed.
const PERMANENT_REJECTION_STATUSES = [400, 404, 422];

export async function fetchAccountEntitlement(apiClient: AxiosInstance): Promise<Entitlement> {
  const { data } = await apiClient.get<EntitlementResponse>('/entitlement');
  return { ...data, source: 'RESTORED' };
}

/** Resolves once the server has given a final answer, which can be a rejection. Rejects if a retry could succeed. */
export async function submitProof(apiClient: AxiosInstance, store: Store, proof: string): Promise<void> {
  try {
    if (store === 'APPLE') {
      await apiClient.post('/purchases/apple', {
        signedTransaction: proof,
      } satisfies ApiSchemas['ApplePurchaseRequest']);
    } else {
      await apiClient.post('/purchases/google', { purchaseToken: proof } satisfies ApiSchemas['GooglePurchaseRequest']);
    }
  } catch (error) {
    if (!isAxiosError(error) || !PERMANENT_REJECTION_STATUSES.includes(error.response?.status ?? 0)) {
      throw error;
    }
  }
}
