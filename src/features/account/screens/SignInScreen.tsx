import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { IconButton, Screen, StackHeader } from '../../../shared/ui';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { ProvidersStep } from '../components/ProvidersStep';
import { useSignIn } from '../hooks/useSignIn';

const STEPS = { providers: ProvidersStep, email: EmailStep, code: CodeStep };

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const model = useSignIn();
  const Step = STEPS[model.step];
  return (
    <Screen hasBottomInset testID="sign-in-screen">
      {model.step === 'providers' ? (
        <View className="min-h-12 flex-row items-center justify-end px-1.5">
          <IconButton icon={X} size={24} label={t('actions.close')} onPress={model.close} />
        </View>
      ) : (
        <StackHeader />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView
          key={model.step}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow gap-5 px-4 pb-2 pt-1"
        >
          <Step model={model} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
