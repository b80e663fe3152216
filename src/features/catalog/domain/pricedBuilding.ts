import { groupBy } from '../../../shared/collections';
import type { PriceSelection } from '../../settings';
import type { Catalog } from './catalog';
import { getAmountAed, selectHeadlineFigures } from './headline';
import type { Building, PriceFigures } from './snapshot';

/** A building with its headline row and amount for one price selection. Both can be missing. */
export interface PricedBuilding {
  building: Building;
  figures: PriceFigures | null;
  amountAed: number | null;
}

export const SORT_ORDERS = ['BEST_YIELD', 'LOWEST_RENT', 'LOWEST_PRICE'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export function priceBuilding(catalog: Catalog, building: Building, selection: PriceSelection): PricedBuilding {
  const figures = selectHeadlineFigures(catalog.getBuildingFigures(building.id), selection);
  return { building, figures, amountAed: figures && getAmountAed(figures, selection.priceMode) };
}

/** Lower keys come first. */
function getSortKey(figures: PriceFigures, sortOrder: SortOrder): number | null {
  if (sortOrder === 'BEST_YIELD') {
    return figures.grossYieldPct === null ? null : -figures.grossYieldPct;
  }
  return getAmountAed(figures, sortOrder === 'LOWEST_RENT' ? 'RENT' : 'BUY');
}

/** Items with equal figures keep their order, and items without the figure come last. */
export function sortByFigures<Item extends { figures: PriceFigures | null }>(
  items: Item[],
  sortOrder: SortOrder,
): Item[] {
  // Figures are rounded, so sorting the distinct keys takes far fewer comparisons than sorting the items.
  const itemsByKey = groupBy(items, ({ figures }) => (figures && getSortKey(figures, sortOrder)) ?? Infinity);
  return [...itemsByKey].sort(([firstKey], [secondKey]) => firstKey - secondKey).flatMap(([, group]) => group);
}
