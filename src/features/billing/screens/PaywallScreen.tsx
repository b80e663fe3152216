import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button, EmptyState, IconButton, Screen } from '../../../shared/ui';
import { OfferList } from '../components/OfferList';
import { PaywallFooter } from '../components/PaywallFooter';
import { PaywallHeading } from '../components/PaywallHeading';
import { PlanBenefits } from '../components/PlanBenefits';
import { type PaywallViewModel, usePaywallScreen } from '../hooks/usePaywallScreen';

// In points of unscaled text. Below it a pinned footer would leave no room for the offers.
const MIN_PINNED_FOOTER_HEIGHT = 500;

function PaywallContent({ paywall }: { paywall: PaywallViewModel }): ReactElement {
  const { t } = useTranslation('billing');
  const { reason, entitlement, close } = paywall;
  const { plan } = entitlement;
  const { height, fontScale } = useWindowDimensions();
  const isFooterPinned = height / fontScale >= MIN_PINNED_FOOTER_HEIGHT;

  if (paywall.isLimitLifted && plan !== 'FREE') {
    return (
      <EmptyState
        icon={BadgeCheck}
        tone="positive"
        title={t('purchased.title', { plan: t(`planNames.${plan}`) })}
        help={t(`purchased.help.${paywall.completedReason}`)}
      >
        <PlanBenefits plan={plan} />
        <Button label={t('purchased.continue')} testID="continue-button" className="mt-2" onPress={close} />
      </EmptyState>
    );
  }

  if (paywall.outcome === 'pending') {
    return (
      <EmptyState icon={Hourglass} title={t('pending.title')} help={t('pending.help')}>
        <Button variant="secondary" label={t('pending.dismiss')} testID="pending-button" onPress={close} />
      </EmptyState>
    );
  }

  const footer = <PaywallFooter paywall={paywall} />;
  return (
    <View className="w-full max-w-[520px] flex-1 self-center">
      <ScrollView>
        <View className="gap-4 px-4 pb-3">
          <PaywallHeading reason={reason} plan={plan} />
          <OfferList paywall={paywall} />
        </View>
        {!isFooterPinned && footer}
      </ScrollView>
      {isFooterPinned && footer}
    </View>
  );
}

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const paywall = usePaywallScreen();
  return (
    <Screen hasBottomInset testID="paywall-screen">
      <View className="items-end px-1.5">
        <IconButton icon={X} size={24} label={t('actions.close')} testID="close-paywall" onPress={paywall.close} />
      </View>
      <PaywallContent paywall={paywall} />
    </Screen>
  );
}
