import { useTranslation } from 'react-i18next';

import { useService } from '../../../shared/di';
import { SUBSCRIPTION_URLS } from '../../../shared/storeUrls';
import { useOpenUrl, useShowToast } from '../../../shared/ui';
import { BILLING_SERVICE } from '../application/tokens';
import type { Store } from '../domain/entitlement';
import { useEntitlement } from './usePlan';
import { useStoreAction } from './useStoreAction';

interface SubscriptionRowsViewModel {
  /** The store that bills the current plan, which for an account's plan can be the other platform's. */
  store: Store;
  isRestoring: boolean;
  restorePurchases(): void;
  openManagementPage(): void;
}

export function useSubscriptionRows(): SubscriptionRowsViewModel {
  const { t } = useTranslation('billing');
  const showToast = useShowToast();
  const openUrl = useOpenUrl();
  const deviceStore = useService(BILLING_SERVICE).store;
  const store = useEntitlement().store ?? deviceStore;
  const { runningAction, startAction } = useStoreAction(outcome => {
    if (
      outcome === 'restored' ||
      outcome === 'nothingToRestore' ||
      outcome === 'offline' ||
      outcome === 'restoreRefused'
    ) {
      showToast({ text: t(`outcomes.${outcome}`) });
    }
  });
  return {
    store,
    isRestoring: runningAction !== null,
    restorePurchases: () => startAction('restore'),
    openManagementPage: () => openUrl(SUBSCRIPTION_URLS[store]),
  };
}
