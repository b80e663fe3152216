import { type PriceFigures, selectHeadlineFigures } from '../../catalog';
import type { PriceSelection } from '../../settings';

/** The row that the page details: the selected bedroom type's, or another if the building lacks that type. */
export function selectPageFigures(rows: PriceFigures[], selection: PriceSelection): PriceFigures | null {
  return (
    selectHeadlineFigures(rows, selection) ??
    selectHeadlineFigures(rows, { ...selection, bedroom: null }) ??
    rows[0] ??
    null
  );
}

/** Where `value` lies between two bounds, from 0 to 1. */
export function getRangeFraction(value: number, lowerBound: number, upperBound: number): number {
  return upperBound > lowerBound ? Math.min(1, Math.max(0, (value - lowerBound) / (upperBound - lowerBound))) : 0.5;
}
