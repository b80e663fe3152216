import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../../../shared/navigation';
import { AppText, Button, Card, Icon } from '../../../shared/ui';
import { useSession } from '../hooks/useSession';
import { emailStyles } from './emailStyles';

export function AccountCard(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { account, isSessionRejected } = useSession();
  const title = account ? (account.email ?? t(`card.providers.${account.provider}`)) : t('card.signedOut');
  const signedOutHelp = t(isSessionRejected ? 'card.sessionEnded' : 'card.signedOutHelp');

  return (
    <Card testID="account-card" className="flex-row items-center gap-3 p-4">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-brandTint">
        <Icon icon={account ? UserCheck : User} />
      </View>
      <View className="flex-1">
        <AppText weight="SemiBold" className="self-start" style={account?.email ? emailStyles.address : undefined}>
          {title}
        </AppText>
        <AppText size="caption" color="textSecondary">
          {account ? t('card.signedInHelp') : signedOutHelp}
        </AppText>
      </View>
      {!account && (
        <Button
          variant="secondary"
          isCompact
          label={t('card.signIn')}
          testID="sign-in-button"
          className="max-w-[45%]"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Card>
  );
}
