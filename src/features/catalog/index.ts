export {
  CATALOG_SERVICE,
  refreshCatalogInBackground,
  registerCatalogServices,
  startCatalog,
} from './application/services';
export { BuildingRow } from './components/BuildingRow';
export { OfflineNotice, SampleBadge } from './components/CatalogNotices';
export { FigureTiles } from './components/FigureTiles';
export { SortButton } from './components/SortButton';
export { type Catalog, createCatalog } from './domain/catalog';
export { formatFigure, markApproximate } from './domain/figureFormat';
export { getAmountAed, getStatistics, isAreaLevel, isYieldAreaLevel, selectHeadlineFigures } from './domain/headline';
export { priceBuilding, type PricedBuilding, sortByFigures, type SortOrder } from './domain/pricedBuilding';
export {
  type Area,
  type Building,
  type Emirate,
  EMIRATES,
  type Outline,
  type PriceFigures,
  type Snapshot,
} from './domain/snapshot';
export { useCatalog, useIsCatalogOffline, useIsCatalogReady } from './hooks/useCatalog';
export { type CatalogText, useCatalogText } from './hooks/useCatalogText';
export { type OutlinesResult, useOutlines } from './hooks/useOutlines';
export { LaunchScreen } from './screens/LaunchScreen';
