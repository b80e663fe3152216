import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInViewModel } from '../hooks/useSignIn';
import { ErrorMessage } from './ErrorMessage';

export function SignInStatus({
  isOnline,
  failure,
}: Pick<SignInViewModel, 'isOnline' | 'failure'>): ReactElement | null {
  const { t } = useTranslation('account');
  const problem = isOnline ? failure : 'offline';
  return problem && <ErrorMessage text={t(`signIn.failures.${problem}`)} />;
}
