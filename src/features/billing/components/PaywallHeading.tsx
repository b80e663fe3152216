import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Gem from 'lucide-react-native/icons/gem';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { PaywallReason } from '../../../shared/navigation';
import { AppText, IconTile } from '../../../shared/ui';
import { FREE_DAILY_PAGE_LIMIT } from '../domain/pageQuota';
import { type Plan, WATCHLIST_LIMITS } from '../domain/plans';

// In points of unscaled text. Below it the offers need the room of the icon and the large title.
const MIN_FULL_HEADING_HEIGHT = 720;

const ICONS: Record<PaywallReason, LucideIcon> = {
  PAGE_LIMIT: Building2,
  WATCHLIST_LIMIT: Heart,
  COMPARISON: Columns3,
  BROWSE: Gem,
};

export function PaywallHeading({ reason, plan }: { reason: PaywallReason; plan: Plan }): ReactElement {
  const { t } = useTranslation('billing');
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_HEADING_HEIGHT;
  const limit = reason === 'PAGE_LIMIT' ? FREE_DAILY_PAGE_LIMIT : WATCHLIST_LIMITS[plan];
  const proTopic = reason === 'WATCHLIST_LIMIT' ? 'PRO_WATCHLIST_LIMIT' : 'PRO_UPGRADE';
  const topic = plan === 'PRO' ? proTopic : reason;
  return (
    <View className={isCompact ? 'gap-1' : 'gap-3 pb-1'}>
      {!isCompact && <IconTile icon={ICONS[reason]} size="large" />}
      <AppText role="heading" size={isCompact ? 'heading' : 'title'} weight="Bold" maxFontSizeMultiplier={1.3}>
        {t(`reasons.${topic}.title`, { limit })}
      </AppText>
      <AppText size={isCompact ? 'label' : 'body'} color="textSecondary">
        {t(`reasons.${topic}.help`)}
      </AppText>
    </View>
  );
}
