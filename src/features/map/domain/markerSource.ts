import { isInBounds } from '../../../shared/geo';
import type { Building, PricedBuilding, PriceFigures } from '../../catalog';
import type { BuildingGrid, GridCell } from './buildingGrid';
import { type BuildingMarkers, createCandidate, layOutBuildingMarkers, type MarkerCandidate } from './buildingMarkers';
import { type Cluster, createClusters } from './clusters';
import type { MarkerSizes } from './markerSizes';
import { computeTypicalPrice, groupAmounts, type TypicalPrice } from './typicalPrice';
import { getLayoutZoom, getViewportBounds, MIN_UNCLUSTERED_ZOOM, type Viewport } from './viewport';

/** Markers this far outside the view are drawn too, so that one on its edge is not missing. */
const OVERSCAN_PT = 48;

export interface ClusterMarker extends Cluster {
  typicalPrice: TypicalPrice | null;
}

export interface MarkerLayout extends BuildingMarkers {
  clusters: ClusterMarker[];
}

/** The catalog's rules for one price selection. */
export interface Pricing {
  priceBuilding(building: Building): PricedBuilding;
  isAreaLevel(figures: PriceFigures): boolean;
}

/**
 * No marker is centred within `topInset` points of the view's top, where it would show between the controls. One that
 * stays in view is the same object in each layout, so React can skip it.
 */
export type MarkerSource = (viewport: Viewport, selectedBuilding: Building | null, topInset?: number) => MarkerLayout;

function memoize<Key, Value extends object>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    let value = values.get(key);
    if (!value) {
      value = computeValue(key);
      values.set(key, value);
    }
    return value;
  };
}

/** Prices and clusters are computed when they first come into view, and are then kept. */
export function createMarkerSource(grid: BuildingGrid, pricing: Pricing, sizes: MarkerSizes): MarkerSource {
  const getAmounts = memoize((cell: GridCell) => groupAmounts(cell.buildings.map(pricing.priceBuilding)));
  const getCandidates = memoize((cell: GridCell) =>
    cell.buildings
      .map(pricing.priceBuilding)
      .map(item => createCandidate(item, item.figures !== null && pricing.isAreaLevel(item.figures))),
  );
  const getClusters = memoize((zoom: number) => createClusters(grid.cells, zoom, sizes.cluster));
  const getClusterMarker = memoize((cluster: Cluster) => ({
    ...cluster,
    typicalPrice: computeTypicalPrice(cluster.cells.map(getAmounts)),
  }));

  return (viewport, selectedBuilding, topInset = 0) => {
    const zoom = getLayoutZoom(viewport.zoom);
    const bounds = { ...getViewportBounds(viewport, OVERSCAN_PT), north: getViewportBounds(viewport, -topInset).north };

    if (zoom >= MIN_UNCLUSTERED_ZOOM) {
      const candidates: MarkerCandidate[] = [];
      for (const cell of grid.listCellsInBounds(bounds)) {
        candidates.push(...getCandidates(cell).filter(candidate => isInBounds(candidate.coordinate, bounds)));
      }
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
