import type { Language } from '../../../shared/i18n';
import type { PriceSelection } from '../../settings';
import type { Size } from './viewport';

export const MAX_MARKER_FONT_SCALE = 1.2;

// The widest text of each kind in points, with the marker's padding and a gap to its neighbour.
const WIDTHS: Record<Language, { price: number; unitType: number; buildingCount: number }> = {
  en: { price: 78, unitType: 32, buildingCount: 100 },
  ar: { price: 100, unitType: 40, buildingCount: 84 },
};
const PRICE_MARKER_HEIGHT = 44;
const CLUSTER_MARKER_HEIGHT = 56;

/** The space that the layout reserves for each kind of marker. */
export interface MarkerSizes {
  price: Size;
  cluster: Size;
}

/** "Any size" and "Studio/1BR" leave the unit type open, so each marker has to name its own. */
export function isUnitTypeAmbiguous({ bedroom }: PriceSelection): boolean {
  return bedroom === null || bedroom === 'STUDIO_1BR';
}

export function getMarkerSizes(selection: PriceSelection, language: Language, fontScale: number): MarkerSizes {
  const scale = Math.min(Math.max(fontScale, 1), MAX_MARKER_FONT_SCALE);
  const widths = WIDTHS[language];
  const priceWidth = widths.price + (isUnitTypeAmbiguous(selection) ? widths.unitType : 0);
  return {
    price: { width: priceWidth * scale, height: PRICE_MARKER_HEIGHT * scale },
    cluster: { width: Math.max(priceWidth, widths.buildingCount) * scale, height: CLUSTER_MARKER_HEIGHT * scale },
  };
}
