import { type Catalog, priceBuilding, type PricedBuilding, sortByFigures, type SortOrder } from '../../catalog';
import type { PriceSelection } from '../../settings';
import type { WatchItem } from './watchItem';

export interface WatchlistRow {
  item: WatchItem;
  /** Null when the building has left the snapshot. */
  pricedBuilding: PricedBuilding | null;
}

/** Rows without the sorted figure come last, and unavailable buildings after those. */
export function createWatchlistRows(
  catalog: Catalog,
  items: WatchItem[],
  selection: PriceSelection,
  sortOrder: SortOrder,
): WatchlistRow[] {
  const rows = items.map(item => {
    const building = catalog.getBuilding(item.buildingId);
    const pricedBuilding = building ? priceBuilding(catalog, building, selection) : null;
    return { item, pricedBuilding, figures: pricedBuilding?.figures ?? null };
  });
  const availableRows = rows.filter(row => row.pricedBuilding);
  return [...sortByFigures(availableRows, sortOrder), ...rows.filter(row => !row.pricedBuilding)];
}
