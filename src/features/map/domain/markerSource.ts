import { isInBounds } from '../../../shared/geo';
import { type Building, type Catalog, priceBuilding } from '../../catalog';
import type { PriceSelection } from '../../settings';
import type { BuildingGrid, GridCell } from './buildingGrid';
import { type BuildingMarkers, createCandidate, layOutBuildingMarkers } from './buildingMarkers';
import { type Cluster, computeTypicalPrice, createClusters, type TypicalPrice } from './clusters';
import type { MarkerSizes } from './markerSizes';
import { getLayoutZoom, getViewportBounds, MIN_UNCLUSTERED_ZOOM, type Viewport } from './viewport';

/** Markers this far outside the view are drawn too, so that one on its edge is not missing. */
const OVERSCAN_PT = 48;

export interface ClusterMarker extends Cluster {
  typicalPrice: TypicalPrice | null;
}

export interface MarkerLayout extends BuildingMarkers {
  clusters: ClusterMarker[];
}

/** A marker that stays in view is the same object in each layout, so React can skip it. */
export type MarkerSource = (viewport: Viewport, selectedBuilding: Building | null) => MarkerLayout;

function memoize<Key, Value extends object>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    const value = values.get(key) ?? computeValue(key);
    values.set(key, value);
    return value;
  };
}

/** Prices and clusters are computed when they first come into view, and kept for this price selection. */
export function createMarkerSource(
  catalog: Catalog,
  grid: BuildingGrid,
  selection: PriceSelection,
  sizes: MarkerSizes,
): MarkerSource {
  const getItems = memoize((cell: GridCell) =>
    cell.buildings.map(building => priceBuilding(catalog, building, selection)),
  );
  const getCandidates = memoize((cell: GridCell) =>
    getItems(cell).map(item => createCandidate(item, selection.priceMode)),
  );
  const getClusters = memoize((zoom: number) => createClusters(grid.cells, zoom, sizes.cluster));
  const getClusterMarker = memoize((cluster: Cluster) => ({
    ...cluster,
    typicalPrice: computeTypicalPrice(cluster.cells.flatMap(getItems)),
  }));

  return (viewport, selectedBuilding) => {
    const zoom = getLayoutZoom(viewport.zoom);
    const bounds = getViewportBounds(viewport, OVERSCAN_PT);

    if (zoom >= MIN_UNCLUSTERED_ZOOM) {
      const candidates = grid
        .listCellsInBounds(bounds)
        .flatMap(getCandidates)
        .filter(candidate => isInBounds(candidate.coordinate, bounds));
      const markers = layOutBuildingMarkers(candidates, { zoom, priceMarkerSize: sizes.price, selectedBuilding });
      return { clusters: [], ...markers };
    }

    const clusters = getClusters(zoom).filter(cluster => isInBounds(cluster.coordinate, bounds));
    const isolatedBuildings = clusters
      .filter(cluster => cluster.buildingCount === 1)
      .flatMap(cluster => getCandidates(cluster.cells[0]))
      .filter(candidate => candidate.item.building !== selectedBuilding);
    return {
      clusters: clusters.filter(cluster => cluster.buildingCount > 1).map(getClusterMarker),
      priceMarkers: isolatedBuildings.filter(candidate => candidate.item.amountAed !== null),
      dots: isolatedBuildings.filter(candidate => candidate.item.amountAed === null),
    };
  };
}
