import {
  type Building,
  type Catalog,
  priceBuilding,
  type PricedBuilding,
  type PriceFigures,
  selectHeadlineFigures,
} from '../../catalog';
import type { PriceSelection } from '../../settings';

export type MissingPriceReason = 'NO_REGISTRY_RECORDS' | 'NO_ESTIMATES' | 'NO_ESTIMATE_FOR_SELECTION';

export interface BuildingSummary {
  item: PricedBuilding;
  /** The headline row, or failing that the other price mode's: a tenant still sees that the building has sales. */
  figures: PriceFigures | null;
  missingPriceReason: MissingPriceReason | null;
}

function getMissingPriceReason(catalog: Catalog, building: Building): MissingPriceReason {
  if (catalog.getBuildingFigures(building.id).length > 0) {
    return 'NO_ESTIMATE_FOR_SELECTION';
  }
  return catalog.hasRegistryRecords(building.emirate) ? 'NO_ESTIMATES' : 'NO_REGISTRY_RECORDS';
}

export function summarizeBuilding(catalog: Catalog, building: Building, selection: PriceSelection): BuildingSummary {
  const item = priceBuilding(catalog, building, selection);
  const otherSelection: PriceSelection = { ...selection, priceMode: selection.priceMode === 'RENT' ? 'BUY' : 'RENT' };
  return {
    item,
    figures: item.figures ?? selectHeadlineFigures(catalog.getBuildingFigures(building.id), otherSelection),
    missingPriceReason: item.amountAed === null ? getMissingPriceReason(catalog, building) : null,
  };
}
