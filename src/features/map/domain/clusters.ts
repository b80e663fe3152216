import { type Coordinate, unprojectFromMercator } from '../../../shared/geo';
import type { GridCell } from './buildingGrid';
import { type Box, CollisionIndex } from './CollisionIndex';
import {
  getLayoutZoom,
  getWorldSize,
  getZoomForSpan,
  type MapCamera,
  MIN_UNCLUSTERED_ZOOM,
  type Size,
  type Viewport,
} from './viewport';

/** An expanded cluster leaves this much of the view free, for its markers and the controls. */
const EXPANSION_MARGIN: Size = { width: 120, height: 360 };
const MAX_EXPANSION_ZOOM = MIN_UNCLUSTERED_ZOOM + 2;

export interface Cluster {
  /** The id of the cell that it is drawn on, which does not depend on the viewport. */
  id: number;
  coordinate: Coordinate;
  cells: GridCell[];
  buildingCount: number;
}

/** Each cell, the fullest first, starts a cluster if its marker fits. Then every cell joins the nearest cluster. */
export function createClusters(cells: GridCell[], zoom: number, { width, height }: Size): Cluster[] {
  const worldSize = getWorldSize(zoom);
  const collisionIndex = new CollisionIndex<Box & { cluster: Cluster }>();
  const clusters: Cluster[] = [];
  const boxes = cells.map(({ point }) => ({ x: point.x * worldSize, y: point.y * worldSize, width, height }));
  cells.forEach((cell, index) => {
    if (!collisionIndex.hasOverlap(boxes[index])) {
      const cluster = { id: cell.id, coordinate: cell.centroid, cells: [], buildingCount: 0 };
      clusters.push(cluster);
      collisionIndex.add({ ...boxes[index], cluster });
    }
  });
  cells.forEach((cell, index) => {
    const { cluster } = collisionIndex.findNearest(boxes[index])!;
    cluster.cells.push(cell);
    cluster.buildingCount += cell.buildings.length;
  });
  return clusters;
}

/** Returns the camera that shows all of the cluster's cells, at least one zoom level closer. */
export function createExpansionCamera({ cells }: Cluster, viewport: Viewport): MapCamera {
  const xs = cells.map(cell => cell.point.x);
  const ys = cells.map(cell => cell.point.y);
  const [west, east, north, south] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const fittingZoom = Math.min(
    getZoomForSpan(east - west, viewport.width - EXPANSION_MARGIN.width),
    getZoomForSpan(south - north, Math.max(viewport.height - EXPANSION_MARGIN.height, viewport.height / 3)),
    MAX_EXPANSION_ZOOM,
  );
  return {
    center: unprojectFromMercator({ x: (west + east) / 2, y: (north + south) / 2 }),
    zoom: getLayoutZoom(Math.max(fittingZoom, viewport.zoom + 1)),
  };
}
