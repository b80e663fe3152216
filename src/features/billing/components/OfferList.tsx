import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Message, Notice, Skeleton } from '../../../shared/ui';
import { getSavingPercent } from '../domain/offers';
import { PLAN_IDS, PRODUCTS } from '../domain/plans';
import type { PaywallViewModel } from '../hooks/usePaywallScreen';
import { OfferCard } from './OfferCard';
import { PlanBenefits } from './PlanBenefits';

export function OfferList({ paywall }: { paywall: PaywallViewModel }): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const { entitlement, offers, selectedOffer } = paywall;

  if (paywall.isLoading) {
    return (
      <View role="progressbar" aria-label={t('common:loading')} testID="offers-loading" className="gap-2.5">
        {PLAN_IDS.map(planId => (
          <Skeleton key={planId} className="h-[70px] rounded-card" />
        ))}
      </View>
    );
  }

  if (!selectedOffer) {
    return (
      <Card testID="store-unavailable" className="p-5">
        <Message icon={CloudOff} title={t('unavailable.title')} help={t('unavailable.help')}>
          <Button variant="secondary" label={t('common:actions.retry')} onPress={paywall.reloadOffers} />
        </Message>
      </Card>
    );
  }

  return (
    <View className="gap-3">
      <View role="radiogroup" className="gap-2.5">
        {offers.map(offer => (
          <OfferCard
            key={offer.planId}
            offer={offer}
            savingPercent={getSavingPercent(offer, offers)}
            isSelected={offer === selectedOffer}
            isDisabled={paywall.runningAction !== null}
            onSelect={() => paywall.selectOffer(offer.planId)}
          />
        ))}
      </View>
      {entitlement.plan === 'PRO' && <Notice icon={Info} text={t(`replacement.${entitlement.source}`)} />}
      {offers.length === 1 && <PlanBenefits plan={PRODUCTS[selectedOffer.planId].plan} />}
    </View>
  );
}
