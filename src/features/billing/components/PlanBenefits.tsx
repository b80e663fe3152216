import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Icon } from '../../../shared/ui';
import { type PaidPlan, WATCHLIST_LIMITS } from '../domain/plans';

export function PlanBenefits({ plan }: { plan: PaidPlan }): ReactElement {
  const { t } = useTranslation('billing');
  const benefits = [
    t(`benefits.watchlist.${plan}`, { limit: WATCHLIST_LIMITS.PRO }),
    t('benefits.pages'),
    t('benefits.comparison'),
  ];
  return (
    <Card className="gap-2.5 p-4">
      {benefits.map(benefit => (
        <View key={benefit} className="flex-row items-center gap-3">
          <Icon icon={Check} size={18} color="positive" />
          <AppText size="label" weight="Medium" className="flex-1">
            {benefit}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
