import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/ui';
import { useSubscriptionRows } from '../hooks/useSubscriptionRows';

export function SubscriptionRows(): ReactElement {
  const { t } = useTranslation('billing');
  const { store, isRestoring, restorePurchases, openManagementPage } = useSubscriptionRows();
  return (
    <>
      <ListRow
        icon={RotateCcw}
        label={t('restore')}
        value={isRestoring ? t('restoring') : undefined}
        testID="restore-purchases-row"
        onPress={restorePurchases}
      />
      <ListRow
        icon={CreditCard}
        label={t('manage')}
        value={t(`stores.${store}`)}
        testID="manage-subscription-row"
        onPress={openManagementPage}
      />
    </>
  );
}
