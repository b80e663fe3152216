import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '../../../shared/ui';
import { useAccountActions } from '../hooks/useAccountActions';
import { DeleteAccountSheet } from './DeleteAccountSheet';

/** Takes no space when signed out. The sheet stays mounted, because it reports the deletion. */
export function AccountActions(): ReactElement {
  const { t } = useTranslation('account');
  const model = useAccountActions();
  return (
    <>
      {model.isSignedIn && (
        <Card className="py-1">
          <ListRow icon={LogOut} label={t('signOut')} testID="sign-out-button" onPress={model.signOut} />
          <ListRow
            icon={Trash}
            tone="danger"
            label={t('deletion.open')}
            testID="delete-account-button"
            onPress={model.openSheet}
          />
        </Card>
      )}
      <DeleteAccountSheet model={model} />
    </>
  );
}
