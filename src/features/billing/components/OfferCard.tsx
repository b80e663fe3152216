import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, Badge, Icon } from '../../../shared/ui';
import type { Offer } from '../domain/offers';
import { PRODUCTS, WATCHLIST_LIMITS } from '../domain/plans';

interface OfferCardProps {
  offer: Offer;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function OfferCard({ offer, savingPercent, isSelected, isDisabled, onSelect }: OfferCardProps): ReactElement {
  const { t } = useTranslation('billing');
  const { plan, period } = PRODUCTS[offer.planId];
  const name = t(`offerNames.${period}`, { plan: t(`planNames.${plan}`) });
  const summary = t(`summaries.${plan}`, { limit: WATCHLIST_LIMITS.PRO });
  const periodText = t(`periods.${period}`);
  const saving = savingPercent === null ? null : t('saving', { percent: savingPercent });

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, `${offer.displayPrice} ${periodText}`, saving, summary].filter(Boolean).join(', ')}
      testID={`offer-${offer.planId}`}
      disabled={isDisabled}
      onPress={onSelect}
      className={clsx(
        'min-h-[70px] flex-row items-center gap-2.5 rounded-card active:opacity-70',
        // The padding makes up for the border's width, so that the content stays still.
        isSelected ? 'border-2 border-brand bg-brandTint p-3' : 'border border-divider bg-surface p-[13px]',
      )}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} size={24} color={isSelected ? 'brand' : 'textSecondary'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-start gap-x-2">
          <View className="min-w-[45%] flex-1 flex-row flex-wrap items-center gap-x-1.5">
            <AppText weight="SemiBold">{name}</AppText>
            {saving && <Badge label={saving} />}
          </View>
          <AppText size="large" weight="Bold">
            {offer.displayPrice}
          </AppText>
        </View>
        <View className="flex-row gap-1">
          <AppText size="caption" color="textSecondary" className="flex-1">
            {summary}
          </AppText>
          <AppText size="caption" color="textSecondary">
            {periodText}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
}
