import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Heart from 'lucide-react-native/icons/heart';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText, BrandMark, Button, Card } from '../../../shared/ui';
import type { SignInViewModel } from '../hooks/useSignIn';
import { FeatureRow } from './FeatureRow';
import { ProviderButton } from './ProviderButton';
import { SignInStatus } from './SignInStatus';
import { StepHeading } from './StepHeading';

// Below this window height, the benefits would push the buttons out of view.
const MIN_HEIGHT_FOR_BENEFITS = 740;

export function ProvidersStep({ model }: { model: SignInViewModel }): ReactElement {
  const { t } = useTranslation('account');
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_HEIGHT_FOR_BENEFITS;
  return (
    <>
      {isTall && <BrandMark size={64} />}
      <StepHeading title={t('signIn.title')}>{t('signIn.help')}</StepHeading>
      {isTall && (
        <Card className="gap-4 p-4">
          <FeatureRow icon={Heart} title={t('signIn.watchlistBenefit')} help={t('signIn.watchlistBenefitHelp')} />
          <FeatureRow icon={BadgeCheck} title={t('signIn.planBenefit')} help={t('signIn.planBenefitHelp')} />
        </Card>
      )}
      <View className="grow justify-end gap-2.5">
        <SignInStatus isOnline={model.isOnline} failure={model.failure} />
        {model.providers.map(provider => (
          <ProviderButton
            key={provider}
            provider={provider}
            isLoading={model.pendingRequest === provider}
            onPress={() => model.signInWithProvider(provider)}
          />
        ))}
        <Button variant="secondary" icon={Mail} label={t('signIn.continueWith.EMAIL')} onPress={model.chooseEmail} />
        <View className="pt-1">
          <AppText size="caption" color="textSecondary" align="center">
            {t('signIn.consent')}
          </AppText>
          <View className="flex-row flex-wrap justify-center gap-x-6">
            <Button variant="plain" isCompact label={t('signIn.terms')} onPress={() => model.openPage('terms')} />
            <Button variant="plain" isCompact label={t('signIn.privacy')} onPress={() => model.openPage('privacy')} />
          </View>
        </View>
      </View>
    </>
  );
}
