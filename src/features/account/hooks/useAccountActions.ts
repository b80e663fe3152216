import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getApiErrorCode, isConnectionError } from '../../../shared/api';
import { useService } from '../../../shared/di';
import { SUBSCRIPTION_URLS } from '../../../shared/storeUrls';
import { useOpenUrl, useShowToast } from '../../../shared/ui';
import { SESSION_SERVICE } from '../application/services';
import { useSession } from './useSession';

// A no-break space keeps each name on one line, which right-to-left text needs.
const APP_STORE = { name: 'App\u00a0Store', subscriptionsUrl: SUBSCRIPTION_URLS.APPLE };
const PLAY_STORE = { name: 'Google\u00a0Play', subscriptionsUrl: SUBSCRIPTION_URLS.GOOGLE };

type DeletionFailure = 'unreachable' | 'sessionEnded' | 'unknown';

export interface AccountActionsViewModel {
  isSignedIn: boolean;
  storeName: string;
  isSheetOpen: boolean;
  isDeleting: boolean;
  isDeleted: boolean;
  deletionFailure: DeletionFailure | null;
  signOut: () => void;
  openSheet: () => void;
  closeSheet: () => void;
  deleteAccount: () => void;
  openSubscriptions: () => void;
}

function classifyDeletionError(error: unknown): DeletionFailure {
  if (getApiErrorCode(error) === 'invalid_session') {
    return 'sessionEnded';
  }
  return isConnectionError(error) ? 'unreachable' : 'unknown';
}

export function useAccountActions(): AccountActionsViewModel {
  const { t } = useTranslation('account');
  const service = useService(SESSION_SERVICE);
  const showToast = useShowToast();
  const openUrl = useOpenUrl();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deletion = useMutation({
    mutationFn: () => service.deleteAccount(),
    // The outcome is shown even if the sheet was closed during the request.
    onSettled: () => setIsSheetOpen(true),
  });
  const store = Platform.OS === 'android' ? PLAY_STORE : APP_STORE;

  return {
    isSignedIn: useSession().account !== null,
    storeName: store.name,
    isSheetOpen,
    isDeleting: deletion.isPending,
    isDeleted: deletion.isSuccess,
    deletionFailure: deletion.isError ? classifyDeletionError(deletion.error) : null,
    signOut: () => {
      void service.signOut();
      showToast({ text: t('signedOut') });
    },
    openSheet: () => {
      if (!deletion.isPending) {
        deletion.reset();
      }
      setIsSheetOpen(true);
    },
    closeSheet: () => setIsSheetOpen(false),
    deleteAccount: () => deletion.mutate(),
    openSubscriptions: () => openUrl(store.subscriptionsUrl),
  };
}
