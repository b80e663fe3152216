import { useCallback, useEffect, useRef, useState } from 'react';

import { useService } from '../../../shared/di';
import { type PaywallReason, useAppNavigation } from '../../../shared/navigation';
import { ENTITLEMENT_SERVICE, UPGRADE_REQUEST, type UpgradeRequest } from '../application/tokens';
import { getNextPlan, getPlanForNextSave, includesPlan, type Plan } from '../domain/plans';

// The blocked page is in the route's parameters, so the page limit sets no request of its own.
const PAGE_LIMIT_REQUEST: UpgradeRequest = { requiredPlan: 'PRO' };

/** `savedCount` is the watchlist's size. After a downgrade it can be too large for Pro, which is then not offered. */
type RequestUpgrade = (
  reason: Exclude<PaywallReason, 'PAGE_LIMIT'>,
  onUpgrade?: () => void,
  savedCount?: number,
) => void;

/** Returns a function that opens the paywall, and calls `onUpgrade` if the limit is lifted while it is open. */
export function useRequestUpgrade(): RequestUpgrade {
  const navigation = useAppNavigation();
  const service = useService(ENTITLEMENT_SERVICE);
  const requestHolder = useService(UPGRADE_REQUEST);
  return useCallback(
    (reason, onUpgrade, savedCount) => {
      const requiredPlan = savedCount === undefined ? getNextPlan(service.getPlan()) : getPlanForNextSave(savedCount);
      requestHolder.current = { requiredPlan, onUpgrade };
      navigation.navigate('Paywall', { reason });
    },
    [navigation, requestHolder, service],
  );
}

/** The paywall's side: takes over the request that opened it, and completes that once `plan` is enough. */
export function useOpenUpgradeRequest(plan: Plan): UpgradeRequest {
  const requestHolder = useService(UPGRADE_REQUEST);
  const [request] = useState(requestHolder.current ?? PAGE_LIMIT_REQUEST);
  const blockedAction = useRef(request.onUpgrade);

  useEffect(() => {
    requestHolder.current = null;
    if (includesPlan(plan, request.requiredPlan)) {
      blockedAction.current?.();
      blockedAction.current = undefined;
    }
  }, [plan, request, requestHolder]);

  return request;
}
