import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { LINKS } from '../device';
import { useService } from '../di';
import { useShowToast } from './Toast';

/** Returns a handler for a rejected write to the device's storage: `store.update(…).catch(showSaveFailure)`. */
export function useShowSaveFailure(): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback(() => showToast({ text: t('errors.saveFailed') }), [showToast, t]);
}

/** Returns a function that opens a URL outside the app, and tells the user if it cannot. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const links = useService(LINKS);
  const showToast = useShowToast();
  return useCallback(
    url => {
      links.openUrl(url).catch(() => showToast({ text: t('errors.linkFailed') }));
    },
    [links, showToast, t],
  );
}
