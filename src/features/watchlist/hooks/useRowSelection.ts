import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../shared/navigation';
import { useShowToast } from '../../../shared/ui';
import type { WatchlistRow } from '../domain/watchlistRows';

const MIN_COMPARED_COUNT = 2;
const MAX_COMPARED_COUNT = 4;

/** The choice of buildings to compare. */
export interface RowSelection {
  canCompare: boolean;
  /** Null while the user is not choosing. */
  selectedIds: string[] | null;
  hasEnoughSelected: boolean;
  /** Compares at once when every saved building fits, and otherwise lets the user choose. */
  startComparison: () => void;
  toggleBuilding: (buildingId: string) => void;
  confirmSelection: () => void;
  cancelSelection: () => void;
}

export function useRowSelection(rows: WatchlistRow[]): RowSelection {
  const { t } = useTranslation('watchlist');
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const availableIds = useMemo(() => rows.flatMap(row => (row.pricedBuilding ? [row.item.buildingId] : [])), [rows]);
  // Another device can remove a chosen building.
  const selectedIds = chosenIds?.filter(id => availableIds.includes(id)) ?? [];

  function openComparison(buildingIds: string[]): void {
    setChosenIds(null);
    navigation.navigate('Compare', { buildingIds });
  }

  function toggleBuilding(buildingId: string): void {
    if (selectedIds.includes(buildingId)) {
      setChosenIds(selectedIds.filter(id => id !== buildingId));
    } else if (selectedIds.length < MAX_COMPARED_COUNT) {
      setChosenIds([...selectedIds, buildingId]);
    } else {
      showToast({ text: t('selection.help') });
    }
  }

  return {
    canCompare: availableIds.length >= MIN_COMPARED_COUNT,
    selectedIds: chosenIds && selectedIds,
    hasEnoughSelected: selectedIds.length >= MIN_COMPARED_COUNT,
    startComparison: () => (availableIds.length > MAX_COMPARED_COUNT ? setChosenIds([]) : openComparison(availableIds)),
    toggleBuilding,
    confirmSelection: () => openComparison(selectedIds),
    cancelSelection: () => setChosenIds(null),
  };
}
