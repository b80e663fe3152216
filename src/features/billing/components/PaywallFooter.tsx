import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AppText, Button, Notice } from '../../../shared/ui';
import { PRODUCTS } from '../domain/plans';
import type { PaywallViewModel } from '../hooks/usePaywallScreen';
import type { StoreOutcome } from '../hooks/useStoreAction';

function OutcomeBanner({ outcome }: { outcome: Exclude<StoreOutcome, 'purchased' | 'pending' | 'cancelled'> }) {
  const { t } = useTranslation('billing');
  const isFailure = outcome !== 'restored' && outcome !== 'nothingToRestore';
  const text = t(`outcomes.${outcome}`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View
      testID={`outcome-${outcome}`}
      className={clsx('rounded-tile p-3', isFailure ? 'bg-dangerTint' : 'bg-surfaceInset')}
    >
      <Notice icon={isFailure ? CircleAlert : Info} color={isFailure ? 'dangerText' : 'textPrimary'} text={text} />
    </View>
  );
}

export function PaywallFooter({ paywall }: { paywall: PaywallViewModel }): ReactElement {
  const { t } = useTranslation('billing');
  const { outcome, runningAction, selectedOffer, startAction } = paywall;
  const isRestoring = runningAction === 'restore';
  const isPurchasing = runningAction !== null && !isRestoring;

  return (
    <View className="gap-2.5 px-4 pt-2">
      {outcome && outcome !== 'purchased' && outcome !== 'pending' && outcome !== 'cancelled' && (
        <OutcomeBanner outcome={outcome} />
      )}
      {selectedOffer && !paywall.isLoading && (
        <>
          <Button
            label={
              isPurchasing
                ? t('purchasing')
                : t(`subscribe.${PRODUCTS[selectedOffer.planId].period}`, { price: selectedOffer.displayPrice })
            }
            isLoading={isPurchasing}
            isDisabled={isRestoring}
            testID="subscribe-button"
            onPress={() => startAction(selectedOffer.planId)}
          />
          <AppText size="caption" color="textSecondary" align="center">
            {t('renewalTerms')}
          </AppText>
        </>
      )}
      <View className="-mt-2 flex-row flex-wrap justify-center gap-x-5">
        <Button
          isCompact
          variant="plain"
          label={t('restore')}
          isLoading={isRestoring}
          isDisabled={isPurchasing}
          testID="restore-button"
          onPress={() => startAction('restore')}
        />
        <Button isCompact variant="plain" role="link" label={t('terms')} onPress={() => paywall.openPage('terms')} />
        <Button
          isCompact
          variant="plain"
          role="link"
          label={t('privacy')}
          onPress={() => paywall.openPage('privacy')}
        />
      </View>
    </View>
  );
}
