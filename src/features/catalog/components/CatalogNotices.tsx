import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n';
import { Badge, Notice } from '../../../shared/ui';
import { useCatalog, useIsCatalogOffline } from '../hooks/useCatalog';

/** Every screen that shows a price renders this. It is empty for real data. */
export function SampleBadge(): ReactElement | null {
  const { t } = useTranslation('catalog');
  return useCatalog().isSample ? <Badge tone="warning" label={t('samplePrices')} /> : null;
}

/** Shows the data date while the server cannot be reached, and is otherwise empty. */
export function OfflineNotice({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation('catalog');
  const date = useFormatters().formatDate(useCatalog().asOf);
  return useIsCatalogOffline() ? (
    <Notice icon={CloudOff} text={t('offline', { date })} isCentered className={className} testID="offline-notice" />
  ) : null;
}
