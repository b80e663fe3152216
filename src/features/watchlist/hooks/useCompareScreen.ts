import { useState } from 'react';

import { useAppNavigation, useOpenBuilding } from '../../../shared/navigation';
import { usePlan, useRequestUpgrade } from '../../billing';
import { useCatalog, useCatalogText } from '../../catalog';
import { useCostCalculator } from '../../costs';
import { type Bedroom, useSetting } from '../../settings';
import {
  ALL_METRICS,
  type ComparisonRow,
  createComparisonRow,
  FREE_METRICS,
  selectCommonBedroom,
} from '../domain/comparison';

export interface ComparisonColumn {
  buildingId: string;
  name: string;
  areaName: string;
  /** Set where the Studio/1BR row describes a studio, so that it is not read as a cheap 1BR. */
  studioLabel: string | null;
}

export interface CompareViewModel {
  columns: ComparisonColumn[];
  rows: ComparisonRow[];
  bedroom: Bedroom;
  setBedroom: (bedroom: Bedroom) => void;
  isLimited: boolean;
  hasMissingFees: boolean;
  asOf: string;
  openBuilding: (buildingId: string) => void;
  openPlans: () => void;
  goBack: () => void;
}

export function useCompareScreen(buildingIds: string[]): CompareViewModel {
  const catalog = useCatalog();
  const text = useCatalogText();
  const navigation = useAppNavigation();
  const computeCosts = useCostCalculator();
  const requestUpgrade = useRequestUpgrade();
  const isLimited = usePlan() === 'FREE';
  const bedroomSetting = useSetting('bedroom');
  // A new snapshot can drop a building while the screen is open.
  const buildings = buildingIds.flatMap(id => catalog.getBuilding(id) ?? []);
  const [bedroom, setBedroom] = useState(
    () => bedroomSetting ?? selectCommonBedroom(buildingIds.map(catalog.getBuildingFigures)),
  );
  const apartments = buildings.map(building => {
    const figures = catalog.getBuildingFigures(building.id).find(row => row.bedroom === bedroom);
    return figures ? { figures, costs: computeCosts({ building, figures }) } : null;
  });

  return {
    columns: buildings.map((building, index) => {
      const figures = apartments[index]?.figures;
      return {
        buildingId: building.id,
        name: text.getBuildingName(building),
        areaName: text.getAreaName(building.areaId),
        studioLabel: figures?.isStudio ? text.getBedroomName(figures) : null,
      };
    }),
    rows: (isLimited ? FREE_METRICS : ALL_METRICS).map(metric => createComparisonRow(metric, apartments)),
    bedroom,
    setBedroom,
    isLimited,
    hasMissingFees: !isLimited && apartments.some(apartment => apartment?.figures.buyAed && !apartment.costs.purchase),
    asOf: catalog.asOf,
    openBuilding: useOpenBuilding(),
    openPlans: () => requestUpgrade('COMPARISON'),
    goBack: navigation.goBack,
  };
}
