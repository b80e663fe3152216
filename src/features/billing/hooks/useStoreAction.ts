import { useMutation } from '@tanstack/react-query';

import { useService } from '../../../shared/di';
import { getBillingFailure } from '../application/BillingService';
import type { EntitlementService } from '../application/EntitlementService';
import { ENTITLEMENT_SERVICE } from '../application/tokens';
import type { PlanId } from '../domain/plans';

export type StoreAction = PlanId | 'restore';

export type StoreOutcome =
  | 'purchased'
  | 'pending'
  | 'restored'
  | 'nothingToRestore'
  | 'cancelled'
  | 'offline'
  | 'suspended'
  | 'purchaseRefused'
  | 'restoreRefused';

async function runStoreAction(service: EntitlementService, action: StoreAction): Promise<StoreOutcome> {
  try {
    if (action === 'restore') {
      return (await service.restore()) === 'FREE' ? 'nothingToRestore' : 'restored';
    }
    return await service.purchase(action);
  } catch (error) {
    const failure = getBillingFailure(error);
    if (failure === 'refused') {
      return action === 'restore' ? 'restoreRefused' : 'purchaseRefused';
    }
    return failure;
  }
}

interface StoreActionState {
  runningAction: StoreAction | null;
  outcome: StoreOutcome | null;
  /** Does nothing while another action runs. */
  startAction(action: StoreAction): void;
}

export function useStoreAction(onOutcome?: (outcome: StoreOutcome) => void): StoreActionState {
  const service = useService(ENTITLEMENT_SERVICE);
  const mutation = useMutation({
    mutationFn: (action: StoreAction) => runStoreAction(service, action),
    onSuccess: onOutcome,
  });
  return {
    runningAction: mutation.isPending ? mutation.variables : null,
    outcome: mutation.data ?? null,
    startAction(action) {
      if (!mutation.isPending) {
        mutation.mutate(action);
      }
    },
  };
}
