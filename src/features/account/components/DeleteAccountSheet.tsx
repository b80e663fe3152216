import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet } from '../../../shared/ui';
import type { AccountActionsViewModel } from '../hooks/useAccountActions';
import { ErrorMessage } from './ErrorMessage';
import { FeatureRow } from './FeatureRow';

export function DeleteAccountSheet({ model }: { model: AccountActionsViewModel }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { isDeleted, deletionFailure } = model;
  return (
    <Sheet
      isOpen={model.isSheetOpen}
      title={t(isDeleted ? 'deletion.doneTitle' : 'deletion.title')}
      onClose={model.closeSheet}
    >
      <View className="gap-4 pt-2">
        {isDeleted ? (
          <FeatureRow icon={Check} tone="positive" title={t('deletion.erased')} help={t('deletion.erasedHelp')} />
        ) : (
          <FeatureRow icon={Trash} tone="danger" title={t('deletion.permanent')} help={t('deletion.permanentHelp')} />
        )}
        <FeatureRow icon={Smartphone} title={t('deletion.localCopy')} help={t('deletion.localCopyHelp')} />
        <View>
          <FeatureRow
            icon={CreditCard}
            title={t('deletion.subscription')}
            help={t('deletion.subscriptionHelp', { store: model.storeName })}
          />
          <Button
            variant="plain"
            isCompact
            trailingIcon={ExternalLink}
            label={t('deletion.manageSubscription')}
            className="ms-[52px] self-start"
            onPress={model.openSubscriptions}
          />
        </View>
        {deletionFailure && <ErrorMessage text={t(`deletion.failures.${deletionFailure}`)} />}
        {isDeleted ? (
          <Button label={t('deletion.done')} onPress={model.closeSheet} />
        ) : (
          <View className="gap-2.5">
            <Button
              variant="danger"
              label={t('deletion.confirm')}
              testID="confirm-deletion-button"
              isLoading={model.isDeleting}
              isDisabled={!model.isSignedIn && !model.isDeleting}
              onPress={model.deleteAccount}
            />
            <Button
              variant="secondary"
              label={t('deletion.keep')}
              isDisabled={model.isDeleting}
              onPress={model.closeSheet}
            />
          </View>
        )}
      </View>
    </Sheet>
  );
}
