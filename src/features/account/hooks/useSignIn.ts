import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { API_CONFIGURATION } from '../../../shared/api';
import { useIsOnline } from '../../../shared/device';
import { useService } from '../../../shared/di';
import { useLanguage } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { useOpenUrl } from '../../../shared/ui';
import { SIGN_IN_SERVICE } from '../application/services';
import { classifySignInError, type SignInFailure } from '../application/SignInService';
import type { IdentityProviderName } from '../domain/account';
import { CODE_LENGTH, parseCodeInput } from '../domain/oneTimeCode';
import { useCountdown } from './useCountdown';
import { useSession } from './useSession';

const RESEND_DELAY_SECONDS = 30;

type SignInStep = 'providers' | 'email' | 'code';

type SignInRequest = IdentityProviderName | 'sendCode' | 'verifyCode';

export interface SignInViewModel {
  step: SignInStep;
  isOnline: boolean;
  providers: IdentityProviderName[];
  email: string;
  code: string;
  pendingRequest: SignInRequest | null;
  failure: SignInFailure | null;
  resendDelaySeconds: number;
  close: () => void;
  chooseEmail: () => void;
  signInWithProvider: (provider: IdentityProviderName) => void;
  changeEmail: (text: string) => void;
  sendCode: () => void;
  changeCode: (text: string) => void;
  verifyCode: () => void;
  openPage: (page: 'terms' | 'privacy') => void;
}

export function useSignIn(): SignInViewModel {
  const service = useService(SIGN_IN_SERVICE);
  const { baseUrl } = useService(API_CONFIGURATION);
  const navigation = useAppNavigation();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  const isSignedIn = useSession().account !== null;
  const [step, setStep] = useState<SignInStep>('providers');
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const resendCountdown = useCountdown(RESEND_DELAY_SECONDS);
  const request = useMutation({ mutationFn: ({ run }: { name: SignInRequest; run: () => Promise<void> }) => run() });

  function showStep(nextStep: SignInStep): void {
    request.reset();
    setStep(nextStep);
  }

  // Every way of going back returns to the previous step, and keeps the typed address.
  usePreventRemove(step !== 'providers' && !isSignedIn, () => showStep(step === 'code' ? 'email' : 'providers'));

  // After usePreventRemove, which must first stop preventing.
  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  function startRequest(...parameters: Parameters<typeof request.mutate>): void {
    if (!request.isPending) {
      request.mutate(...parameters);
    }
  }

  function sendCode(): void {
    const onSuccess = (): void => {
      setCode('');
      setStep('code');
      resendCountdown.restart();
    };
    startRequest({ name: 'sendCode', run: () => service.requestCode(email.trim(), language) }, { onSuccess });
  }

  function verifyCode(enteredCode: string): void {
    const onError = (error: unknown): void => {
      // After any other failure the same digits can be sent again.
      if (classifySignInError(error) === 'invalidCode') {
        setCode('');
      }
    };
    startRequest({ name: 'verifyCode', run: () => service.signInWithCode(email.trim(), enteredCode) }, { onError });
  }

  function clearFailure(): void {
    if (request.isError) {
      request.reset();
    }
  }

  function changeCode(text: string): void {
    const nextCode = parseCodeInput(text, code);
    clearFailure();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      verifyCode(nextCode);
    }
  }

  return {
    step,
    isOnline: useIsOnline(),
    providers: service.getAvailableProviders(),
    email,
    code,
    pendingRequest: request.isPending ? request.variables.name : null,
    failure: request.isError ? classifySignInError(request.error) : null,
    resendDelaySeconds: resendCountdown.remainingSeconds,
    close: navigation.goBack,
    chooseEmail: () => showStep('email'),
    signInWithProvider: name => startRequest({ name, run: () => service.signInWithProvider(name) }),
    changeEmail: text => {
      clearFailure();
      setEmail(text);
    },
    sendCode,
    changeCode,
    verifyCode: () => verifyCode(code),
    openPage: page => openUrl(`${baseUrl}/${page}?lang=${language}`),
  };
}
