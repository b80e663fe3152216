import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Chip } from '../../../shared/ui';
import { SortButton } from '../../catalog';
import { BedroomChip } from '../../settings';
import type { WatchlistViewModel } from '../hooks/useWatchlistScreen';

export function WatchlistToolbar({ selection, sortOrder, setSortOrder }: WatchlistViewModel): ReactElement {
  const { t } = useTranslation(['watchlist', 'common']);
  if (selection.selectedIds) {
    return (
      <View className="flex-row items-center gap-3 px-4 pb-2">
        <AppText size="label" color="textSecondary" className="flex-1">
          {t('selection.help')}
        </AppText>
        <Button variant="plain" isCompact label={t('common:actions.cancel')} onPress={selection.cancelSelection} />
        <Button
          isCompact
          label={t('compare')}
          testID="confirm-comparison"
          isDisabled={!selection.hasEnoughSelected}
          onPress={selection.confirmSelection}
        />
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 pb-2">
      <View className="flex-row gap-2">
        <BedroomChip />
        {selection.canCompare && (
          <Chip icon={Columns3} label={t('compare')} testID="compare-chip" onPress={selection.startComparison} />
        )}
      </View>
      <SortButton value={sortOrder} onChange={setSortOrder} />
    </View>
  );
}
