import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, OptionPicker } from '../../../shared/ui';
import { BEDROOMS } from '../domain/settings';
import { useSetting, useUpdateSettings } from '../hooks/useSettings';

export function BedroomChip({ isFloating }: { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation('settings');
  const selectedBedroom = useSetting('bedroom');
  const updateSettings = useUpdateSettings();
  return (
    <OptionPicker
      title={t('bedroomTitle')}
      options={[null, ...BEDROOMS].map(value => ({ value, label: t(`bedrooms.${value ?? 'ANY'}`) }))}
      value={selectedBedroom}
      onChange={bedroom => updateSettings({ bedroom })}
      renderTrigger={trigger => (
        <Chip
          {...trigger}
          testID="bedroom-chip"
          hasOptions
          isFloating={isFloating}
          isSelected={selectedBedroom !== null && !isFloating}
        />
      )}
    />
  );
}
