import { useState } from 'react';

import { useAppNavigation } from '../../../shared/navigation';
import { useBuildingPageAccess } from '../../billing';
import { type Building, type PriceFigures, useCatalog, useCatalogText } from '../../catalog';
import { type Bedroom, type PriceMode, usePriceSelection } from '../../settings';
import { createListingLinks, type ListingLink } from '../domain/links';
import { selectPageFigures } from '../domain/pageFigures';
import { useShareBuilding } from './useShareBuilding';

export interface BuildingPageViewModel {
  status: 'READY';
  building: Building;
  name: string;
  areaName: string;
  emirateName: string;
  hasRegistryRecords: boolean;
  priceMode: PriceMode;
  rows: PriceFigures[];
  /** The selected row, or null if the building has no prices. */
  figures: PriceFigures | null;
  selectBedroom: (bedroom: Bedroom) => void;
  listingLinks: ListingLink[];
  share: () => void;
  showOnMap: () => void;
  openEstimateMethod: () => void;
}

export type BuildingViewModel =
  { status: 'CHECKING_QUOTA' } | { status: 'UNKNOWN'; openSearch: () => void } | BuildingPageViewModel;

export function useBuildingScreen(buildingId: string): BuildingViewModel {
  const catalog = useCatalog();
  const text = useCatalogText();
  const navigation = useAppNavigation();
  const { priceMode, bedroom } = usePriceSelection();
  const shareBuilding = useShareBuilding();
  // Local to the page: looking at another row must not refilter the list or map that the user returns to.
  const [chosenBedroom, selectBedroom] = useState<Bedroom | null>(null);
  const building = catalog.getBuilding(buildingId);
  const isAllowed = useBuildingPageAccess(building?.id ?? null);

  if (!building) {
    return { status: 'UNKNOWN', openSearch: () => navigation.popTo('Tabs', { screen: 'Search' }) };
  }
  if (!isAllowed) {
    return { status: 'CHECKING_QUOTA' };
  }
  const rows = catalog.getBuildingFigures(buildingId);
  const figures = selectPageFigures(rows, { priceMode, bedroom: chosenBedroom ?? bedroom });
  return {
    status: 'READY',
    building,
    name: text.getBuildingName(building),
    areaName: text.getAreaName(building.areaId),
    emirateName: text.getEmirateName(building.emirate),
    hasRegistryRecords: catalog.hasRegistryRecords(building.emirate),
    priceMode,
    rows,
    figures,
    selectBedroom,
    listingLinks: createListingLinks(building, catalog.getArea(building.areaId), priceMode),
    share: () => shareBuilding(building, figures),
    showOnMap: () => navigation.popTo('Tabs', { screen: 'Map', params: { buildingId } }),
    openEstimateMethod: () => navigation.navigate('EstimateMethod'),
  };
}
