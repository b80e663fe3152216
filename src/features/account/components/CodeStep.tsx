import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button } from '../../../shared/ui';
import { CODE_LENGTH } from '../domain/oneTimeCode';
import type { SignInViewModel } from '../hooks/useSignIn';
import { CodeField } from './CodeField';
import { SignInStatus } from './SignInStatus';
import { StepHeading } from './StepHeading';

export function CodeStep({ model }: { model: SignInViewModel }): ReactElement {
  const { t } = useTranslation('account');
  const { failure, pendingRequest, resendDelaySeconds } = model;
  const isCodeLocked = failure === 'tooManyAttempts';
  const isResendDelayed = resendDelaySeconds > 0 && !isCodeLocked;
  return (
    <>
      <StepHeading title={t('code.title')}>
        {`${t('code.help')}\n`}
        <AppText weight="SemiBold">{`\u2066${model.email.trim()}\u2069`}</AppText>
      </StepHeading>
      <CodeField
        label={t('code.label')}
        code={model.code}
        hasError={failure === 'invalidCode' || isCodeLocked}
        onChangeText={model.changeCode}
      />
      <SignInStatus isOnline={model.isOnline} failure={failure} />
      <View className="gap-1">
        {!isCodeLocked && (
          <Button
            label={t('code.verify')}
            testID="verify-code-button"
            isDisabled={model.code.length < CODE_LENGTH}
            isLoading={pendingRequest === 'verifyCode'}
            onPress={model.verifyCode}
          />
        )}
        <Button
          variant={isCodeLocked ? 'primary' : 'plain'}
          isCompact={!isCodeLocked}
          label={isResendDelayed ? t('code.resendIn', { seconds: resendDelaySeconds }) : t('code.resend')}
          isDisabled={isResendDelayed}
          isLoading={pendingRequest === 'sendCode'}
          onPress={model.sendCode}
        />
        <AppText size="caption" color="textSecondary" align="center" className="pt-1">
          {t('code.hint')}
        </AppText>
      </View>
    </>
  );
}
