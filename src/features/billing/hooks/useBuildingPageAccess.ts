import { useEffect, useState } from 'react';

import { useService } from '../../../shared/di';
import { useAppNavigation } from '../../../shared/navigation';
import { REQUEST_PAGE_ACCESS } from '../application/pageAccess';

/**
 * The quota check of the building screen, which shows no price until this returns true. When the quota is exhausted,
 * the paywall replaces the screen. An open page stays open past midnight or an expiry. Null uses no page.
 */
export function useBuildingPageAccess(buildingId: string | null): boolean {
  const navigation = useAppNavigation();
  const requestPageAccess = useService(REQUEST_PAGE_ACCESS);
  const [allowedBuildingId, setAllowedBuildingId] = useState<string | null>(null);
  const isAllowed = buildingId === null || buildingId === allowedBuildingId;

  useEffect(() => {
    if (isAllowed) {
      return;
    }
    if (requestPageAccess(buildingId)) {
      setAllowedBuildingId(buildingId);
    } else {
      navigation.replace('Paywall', { reason: 'PAGE_LIMIT', buildingId });
    }
  }, [buildingId, isAllowed, navigation, requestPageAccess]);

  return isAllowed;
}
