import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n';
import { formatFigure, type PriceFigures, useCatalogText } from '../../catalog';
import type { PriceMode } from '../../settings';

/** Figures in full, where lists show them compact. An area-level figure is marked "~", and a missing one is "—". */
export interface FigureText {
  /** 111,000 */
  formatAmount(figures: PriceFigures | null, priceMode: PriceMode): string;
  /** AED 111,000 */
  formatPrice(figures: PriceFigures | null, priceMode: PriceMode): string;
  /** "2BR: rent AED 111,000, buy AED 2,175,000, gross yield 5.10%" */
  describeRow(figures: PriceFigures): string;
}

export function useFigureText(): FigureText {
  const { t } = useTranslation('building');
  const text = useCatalogText();
  const { formatAed, formatInteger } = useFormatters();

  const formatPrice: FigureText['formatPrice'] = (figures, priceMode) => formatFigure(figures, priceMode, formatAed);
  return {
    formatAmount: (figures, priceMode) => formatFigure(figures, priceMode, formatInteger),
    formatPrice,
    describeRow: figures =>
      t('table.rowDescription', {
        bedroom: text.getBedroomName(figures),
        rent: formatPrice(figures, 'RENT'),
        price: formatPrice(figures, 'BUY'),
        grossYield: text.formatYield(figures),
      }),
  };
}
