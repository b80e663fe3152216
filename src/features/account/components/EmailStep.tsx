import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Icon, TextField } from '../../../shared/ui';
import type { SignInViewModel } from '../hooks/useSignIn';
import { emailStyles } from './emailStyles';
import { SignInStatus } from './SignInStatus';
import { StepHeading } from './StepHeading';

export function EmailStep({ model }: { model: SignInViewModel }): ReactElement {
  const { t } = useTranslation('account');
  const isEmailInvalid = model.failure === 'invalidEmail';
  return (
    <>
      <StepHeading title={t('email.title')}>{t('email.help')}</StepHeading>
      <TextField
        label={t('email.label')}
        testID="email-field"
        value={model.email}
        error={isEmailInvalid ? t('signIn.failures.invalidEmail') : null}
        leading={<Icon icon={Mail} color="textSecondary" />}
        placeholder="name@example.com"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        style={emailStyles.address}
        onChangeText={model.changeEmail}
        onSubmitEditing={model.sendCode}
      />
      <SignInStatus isOnline={model.isOnline} failure={isEmailInvalid ? null : model.failure} />
      <Button label={t('email.send')} isLoading={model.pendingRequest === 'sendCode'} onPress={model.sendCode} />
    </>
  );
}
