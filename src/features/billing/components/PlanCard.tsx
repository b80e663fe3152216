import { clsx } from 'clsx';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Card, IconTile } from '../../../shared/ui';
import { FREE_DAILY_PAGE_LIMIT } from '../domain/pageQuota';
import { WATCHLIST_LIMITS } from '../domain/plans';
import { useEntitlement, useRemainingPageCount } from '../hooks/usePlan';
import { useRequestUpgrade } from '../hooks/useUpgradeRequest';

/** Repeats the text above it, so screen readers skip it. */
function QuotaMeter({ remainingCount }: { remainingCount: number }): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: FREE_DAILY_PAGE_LIMIT }, (_, index) => (
        <View
          key={index}
          className={clsx('h-1.5 flex-1 rounded-full', index < remainingCount ? 'bg-brand' : 'bg-divider')}
        />
      ))}
    </View>
  );
}

export function PlanCard(): ReactElement {
  const { t } = useTranslation('billing');
  const { plan, period } = useEntitlement();
  const remainingCount = useRemainingPageCount();
  const requestUpgrade = useRequestUpgrade();
  const isFree = plan === 'FREE';
  const planName = t(`planNames.${plan}`);
  const title = period === 'NONE' ? planName : t(`offerNames.${period}`, { plan: planName });
  const summary = isFree
    ? t('planCard.remainingPages', { remainingCount, limit: FREE_DAILY_PAGE_LIMIT })
    : t(`summaries.${plan}`, { limit: WATCHLIST_LIMITS.PRO });

  return (
    <Card testID="plan-card" className="gap-2.5 p-3.5">
      <View className="flex-row items-center gap-3">
        {!isFree && <IconTile icon={Gem} tone="positive" />}
        <View className="flex-1">
          <AppText weight="SemiBold">{title}</AppText>
          <AppText size="caption" color="textSecondary">
            {summary}
          </AppText>
        </View>
        {plan !== 'INVESTOR' && (
          <Button
            isCompact
            variant={isFree ? 'primary' : 'secondary'}
            label={t(isFree ? 'planCard.seePlans' : 'planCard.upgrade')}
            testID="see-plans-button"
            className="max-w-[45%]"
            onPress={() => requestUpgrade('BROWSE')}
          />
        )}
      </View>
      {isFree && <QuotaMeter remainingCount={remainingCount} />}
    </Card>
  );
}
