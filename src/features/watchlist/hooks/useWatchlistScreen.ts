import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useService } from '../../../shared/di';
import { useAppNavigation, useOpenBuilding } from '../../../shared/navigation';
import { useShowSaveFailure, useShowToast } from '../../../shared/ui';
import { useRequestUpgrade, useWatchlistLimit } from '../../billing';
import { type SortOrder, useCatalog, useCatalogText } from '../../catalog';
import { type PriceMode, usePriceSelection } from '../../settings';
import { WATCHLIST_SERVICE } from '../application/services';
import { createWatchlistRows, type WatchlistRow } from '../domain/watchlistRows';
import { type RowSelection, useRowSelection } from './useRowSelection';
import { useIsWaitingToSync, useWatchItems } from './useWatchItems';

export interface WatchlistViewModel {
  rows: WatchlistRow[];
  priceMode: PriceMode;
  limit: number | null;
  isOverLimit: boolean;
  isWaitingToSync: boolean;
  sortOrder: SortOrder;
  setSortOrder: (sortOrder: SortOrder) => void;
  selection: RowSelection;
  getRowName: (row: WatchlistRow) => string;
  removeRow: (row: WatchlistRow) => void;
  openBuilding: (buildingId: string) => void;
  openSearch: () => void;
  openPlans: () => void;
}

export function useWatchlistScreen(): WatchlistViewModel {
  const { t } = useTranslation('watchlist');
  const service = useService(WATCHLIST_SERVICE);
  const catalog = useCatalog();
  const text = useCatalogText();
  const items = useWatchItems();
  const limit = useWatchlistLimit();
  const priceSelection = usePriceSelection();
  const navigation = useAppNavigation();
  const requestUpgrade = useRequestUpgrade();
  const showToast = useShowToast();
  const showSaveFailure = useShowSaveFailure();
  const [sortOrder, setSortOrder] = useState<SortOrder>('BEST_YIELD');
  const rows = useMemo(
    () => createWatchlistRows(catalog, items, priceSelection, sortOrder),
    [catalog, items, priceSelection, sortOrder],
  );

  function getRowName({ item, pricedBuilding }: WatchlistRow): string {
    return text.getBuildingName(pricedBuilding?.building ?? { name: item.buildingName, nameAr: null });
  }

  function removeRow(row: WatchlistRow): void {
    const { buildingId, buildingName } = row.item;
    showToast({
      text: t('removed', { name: getRowName(row) }),
      // Undo restores what the user had, so it is not subject to the limit.
      action: { label: t('undo'), onPress: () => service.addBuilding(buildingId, buildingName).catch(showSaveFailure) },
    });
    service.removeBuilding(buildingId).catch(showSaveFailure);
  }

  return {
    rows,
    priceMode: priceSelection.priceMode,
    limit,
    isOverLimit: limit !== null && items.length > limit,
    isWaitingToSync: useIsWaitingToSync(),
    sortOrder,
    setSortOrder,
    selection: useRowSelection(rows),
    getRowName,
    removeRow,
    openBuilding: useOpenBuilding(),
    openSearch: () => navigation.navigate('Tabs', { screen: 'Search' }),
    openPlans: () => requestUpgrade('WATCHLIST_LIMIT', undefined, items.length),
  };
}
