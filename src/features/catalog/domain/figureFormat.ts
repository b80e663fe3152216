import type { PriceMode } from '../../settings';
import { getAmountAed, isAreaLevel } from './headline';
import type { PriceFigures } from './snapshot';

export function markApproximate(text: string, isApproximate: boolean): string {
  return isApproximate ? `~${text}` : text;
}

/** Formats the amount for `priceMode`, marked if it is area-level. `format` receives null for a missing amount. */
export function formatFigure(
  figures: PriceFigures | null,
  priceMode: PriceMode,
  format: (amountAed: number | null) => string,
): string {
  const amountAed = figures && getAmountAed(figures, priceMode);
  return markApproximate(format(amountAed), figures !== null && amountAed !== null && isAreaLevel(figures, priceMode));
}
