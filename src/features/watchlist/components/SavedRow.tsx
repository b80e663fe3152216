import Ban from 'lucide-react-native/icons/ban';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, IconButton, IconTile } from '../../../shared/ui';
import { BuildingRow } from '../../catalog';
import type { WatchlistRow } from '../domain/watchlistRows';
import type { WatchlistViewModel } from '../hooks/useWatchlistScreen';
import { SwipeToRemove } from './SwipeToRemove';

function UnavailableRow({ name, onRemove }: { name: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation('watchlist');
  return (
    <Card className="min-h-[66px] flex-row items-center gap-3 py-2.5 pe-1.5 ps-3">
      <IconTile icon={Ban} />
      <View accessible className="flex-1">
        <AppText weight="SemiBold" color="textSecondary">
          {name}
        </AppText>
        <AppText size="caption" color="textSecondary">
          {t('unavailable')}
        </AppText>
      </View>
      <IconButton
        icon={Trash2}
        size={20}
        color="textSecondary"
        label={t('unsaveBuilding', { name })}
        onPress={onRemove}
      />
    </Card>
  );
}

export function SavedRow({ row, viewModel }: { row: WatchlistRow; viewModel: WatchlistViewModel }): ReactElement {
  const { t } = useTranslation('watchlist');
  const { priceMode, selection } = viewModel;
  const { buildingId } = row.item;
  const name = viewModel.getRowName(row);
  const removeRow = (): void => viewModel.removeRow(row);

  if (!row.pricedBuilding) {
    return <UnavailableRow name={name} onRemove={removeRow} />;
  }
  if (selection.selectedIds) {
    const isSelected = selection.selectedIds.includes(buildingId);
    const toggleBuilding = (): void => selection.toggleBuilding(buildingId);
    return (
      <BuildingRow
        item={row.pricedBuilding}
        priceMode={priceMode}
        role="checkbox"
        aria-checked={isSelected}
        onPress={toggleBuilding}
        leadingControl={
          <IconButton
            icon={isSelected ? CircleCheck : Circle}
            size={24}
            color={isSelected ? 'brand' : 'textSecondary'}
            label={t(isSelected ? 'selection.deselect' : 'selection.select', { name })}
            onPress={toggleBuilding}
          />
        }
      />
    );
  }
  return (
    // The list recycles rows, and the key keeps one row's swipe from passing to the next.
    <SwipeToRemove key={row.item.id} testID={`swipe-${buildingId}`} onRemove={removeRow}>
      <BuildingRow
        item={row.pricedBuilding}
        priceMode={priceMode}
        accessibilityActions={[{ name: 'remove', label: t('remove') }]}
        onAccessibilityAction={removeRow}
        onPress={() => viewModel.openBuilding(buildingId)}
      />
    </SwipeToRemove>
  );
}
