import { type Catalog, isAreaLevel, priceBuilding } from '../../catalog';
import type { PriceSelection } from '../../settings';
import type { Pricing } from './markerSource';

export function createPricing(catalog: Catalog, selection: PriceSelection): Pricing {
  return {
    priceBuilding: building => priceBuilding(catalog, building, selection),
    isAreaLevel: figures => isAreaLevel(figures, selection.priceMode),
  };
}
