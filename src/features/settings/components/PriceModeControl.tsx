import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../shared/ui';
import { PRICE_MODES } from '../domain/settings';
import { useSetting, useUpdateSettings } from '../hooks/useSettings';

export function PriceModeControl({ isFloating }: { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation('settings');
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={t('priceModeTitle')}
      options={PRICE_MODES.map(value => ({ value, label: t(`priceModes.${value}`) }))}
      value={useSetting('priceMode')}
      onChange={priceMode => updateSettings({ priceMode })}
      isFloating={isFloating}
    />
  );
}
