import type { PriceMode, PriceSelection } from '../../settings';
import type { PriceFigures } from './snapshot';

const BEDROOM_ORDER = { STUDIO_1BR: 0, BR2: 1, BR3: 2 };

export function getAmountAed(figures: PriceFigures, priceMode: PriceMode): number | null {
  return priceMode === 'RENT' ? figures.rentAedYear : figures.buyAed;
}

export function getStatistics(figures: PriceFigures, priceMode: PriceMode): PriceFigures['rentStatistics'] {
  return priceMode === 'RENT' ? figures.rentStatistics : figures.buyStatistics;
}

export function isAreaLevel(figures: PriceFigures, priceMode: PriceMode): boolean {
  return getStatistics(figures, priceMode)?.aggregationLevel === 'AREA';
}

export function isYieldAreaLevel(figures: PriceFigures): boolean {
  return isAreaLevel(figures, 'RENT') || isAreaLevel(figures, 'BUY');
}

/**
 * Returns the row that labels, markers, lists, filters and sorts all use: the selected bedroom type's, or for
 * "Any size" the smallest type with a figure in the price mode. The selected type's row may lack that figure.
 */
export function selectHeadlineFigures(rows: PriceFigures[], selection: PriceSelection): PriceFigures | null {
  if (selection.bedroom !== null) {
    return rows.find(row => row.bedroom === selection.bedroom) ?? null;
  }
  let headline: PriceFigures | null = null;
  for (const row of rows) {
    const isSmaller = headline === null || BEDROOM_ORDER[row.bedroom] < BEDROOM_ORDER[headline.bedroom];
    if (isSmaller && getAmountAed(row, selection.priceMode) !== null) {
      headline = row;
    }
  }
  return headline;
}
