import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OptionPicker } from '../../../shared/ui';
import { SORT_ORDERS, type SortOrder } from '../domain/pricedBuilding';

export function SortButton(props: { value: SortOrder; onChange: (sortOrder: SortOrder) => void }): ReactElement {
  const { t } = useTranslation('catalog');
  return (
    <OptionPicker
      {...props}
      title={t('sortTitle')}
      options={SORT_ORDERS.map(value => ({ value, label: t(`sortOrders.${value}`) }))}
      renderTrigger={({ label, accessibilityLabel, onPress }) => (
        <Button
          variant="plain"
          isCompact
          icon={ArrowUpDown}
          label={label}
          aria-label={accessibilityLabel}
          testID="sort-button"
          onPress={onPress}
        />
      )}
    />
  );
}
