import { groupBy } from '../../../shared/collections';
import {
  type Area,
  type Building,
  type Catalog,
  type Emirate,
  priceBuilding,
  type PricedBuilding,
  type PriceFigures,
  selectHeadlineFigures,
  sortByFigures,
  type SortOrder,
} from '../../catalog';
import type { PriceSelection } from '../../settings';
import type { SearchMatches } from './SearchIndex';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 80;
const MAX_AREA_COUNT = 2;
const POPULAR_AREA_COUNT = 8;

export interface SearchFilters {
  emirate: Emirate | null;
  /** The highest amount in the current price mode. */
  budgetAed: number | null;
}

export interface PricedArea {
  area: Area;
  figures: PriceFigures | null;
}

function priceArea(catalog: Catalog, area: Area, selection: PriceSelection): PricedArea {
  return { area, figures: selectHeadlineFigures(catalog.getAreaFigures(area.id), selection) };
}

function sortByBuildingCount(areas: Area[], buildings: Building[]): Area[] {
  const buildingsByAreaId = groupBy(buildings, building => building.areaId);
  const countBuildings = (area: Area): number => buildingsByAreaId.get(area.id)?.length ?? 0;
  return [...areas].sort((first, second) => countBuildings(second) - countBuildings(first));
}

/** A building without a price cannot be shown to fit a budget, so a budget excludes it. */
export function selectBuildings(
  catalog: Catalog,
  buildings: Building[],
  selection: PriceSelection,
  { emirate, budgetAed }: SearchFilters,
  sortOrder: SortOrder,
): PricedBuilding[] {
  const items = buildings
    .filter(building => emirate === null || building.emirate === emirate)
    .map(building => priceBuilding(catalog, building, selection))
    .filter(({ amountAed }) => budgetAed === null || (amountAed !== null && amountAed <= budgetAed));
  return sortByFigures(items, sortOrder);
}

/** Returns the largest matching areas that have figures. */
export function selectAreas(
  catalog: Catalog,
  matches: SearchMatches,
  selection: PriceSelection,
  emirate: Emirate | null,
): PricedArea[] {
  return sortByBuildingCount(matches.areas, matches.buildings)
    .filter(area => emirate === null || area.emirate === emirate)
    .map(area => priceArea(catalog, area, selection))
    .filter(({ figures }) => figures !== null)
    .slice(0, MAX_AREA_COUNT);
}

/** Returns the areas with the most registry records behind their figures. */
export function selectPopularAreas(catalog: Catalog, selection: PriceSelection, emirate: Emirate | null): PricedArea[] {
  const countRecords = (area: Area): number =>
    catalog.getAreaFigures(area.id).reduce((count, figures) => count + figures.sampleSize, 0);
  const areas = catalog.areas.filter(area => emirate === null || area.emirate === emirate);
  return sortByBuildingCount(areas, catalog.buildings)
    .sort((first, second) => countRecords(second) - countRecords(first))
    .slice(0, POPULAR_AREA_COUNT)
    .map(area => priceArea(catalog, area, selection));
}
