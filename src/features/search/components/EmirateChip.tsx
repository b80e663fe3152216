import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, OptionPicker } from '../../../shared/ui';
import { type Emirate, EMIRATES, useCatalogText } from '../../catalog';

export function EmirateChip(props: {
  value: Emirate | null;
  onChange: (emirate: Emirate | null) => void;
}): ReactElement {
  const { t } = useTranslation('search');
  const { getEmirateName } = useCatalogText();
  return (
    <OptionPicker
      {...props}
      title={t('emirateTitle')}
      options={[null, ...EMIRATES].map(value => ({ value, label: value ? getEmirateName(value) : t('allEmirates') }))}
      renderTrigger={trigger => (
        <Chip {...trigger} testID="emirate-chip" hasOptions isSelected={props.value !== null} />
      )}
    />
  );
}
