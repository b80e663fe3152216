import { wrapAngle } from './angles';
import { formatPolyline, type Projector } from './projection';
import type { Scene } from './scene';
import { type BuildingShape, createBuildingShapes, hashCell, MAX_DRAWN_ELEVATION_DEG, sliceColumns } from './skyline';
import { getColumnBearingDeg, type VisibleSpan } from './visibility';

export const TILE_WIDTH_DEG = 30;
/** Each tile is drawn this far past its edges, where it is clipped. */
const TILE_OVERLAP_DEG = 2;
const REFLECTION_SCALE = 0.62;
const GLINT_COLUMN_SHARE = 0.07;
const GLINTS_PER_COLUMN = 9;

/** A slice of the demo's horizon. Paths are in points from the spot where its centre meets the horizon. */
export interface PanoramaTile {
  centerBearingDeg: number;
  /** Above the horizon. */
  height: number;
  shapes: BuildingShape[];
  reflectionPath: string;
  glintsPath: string;
}

/** Rows of short dashes under some columns, like the reflection of a light on rippled water. */
function formatGlints(topSpans: VisibleSpan[], project: Projector): string {
  return topSpans
    .filter(({ column }) => hashCell(column, -1) < GLINT_COLUMN_SHARE)
    .flatMap(({ column, topDeg }) =>
      Array.from({ length: GLINTS_PER_COLUMN }, (_, index) => {
        const depthDeg = 0.2 + hashCell(column, index) ** 2 * Math.min(topDeg, 20) * REFLECTION_SCALE;
        const halfWidthDeg = 0.05 + 0.3 * hashCell(index, column);
        const bearingDeg = getColumnBearingDeg(column);
        return formatPolyline([-halfWidthDeg, halfWidthDeg].map(offset => project(bearingDeg + offset, -depthDeg)));
      }),
    )
    .join('');
}

/** The silhouette upside down. */
function formatReflection(columns: VisibleSpan[][], startDeg: number, project: Projector): string {
  const corners = columns.map((spans, index) =>
    project(startDeg + getColumnBearingDeg(index), -REFLECTION_SCALE * Math.max(0, ...spans.map(span => span.topDeg))),
  );
  const endDeg = startDeg + getColumnBearingDeg(columns.length);
  return `${formatPolyline([project(startDeg, 0), ...corners, project(endDeg, 0)])}Z`;
}

export function createPanoramaTiles({ spansByColumn }: Scene, pointsPerDegree: number): PanoramaTile[] {
  return Array.from({ length: 360 / TILE_WIDTH_DEG }, (_, index) => {
    const centerBearingDeg = (index + 0.5) * TILE_WIDTH_DEG;
    const startDeg = index * TILE_WIDTH_DEG - TILE_OVERLAP_DEG;
    const columns = sliceColumns(spansByColumn, startDeg, startDeg + TILE_WIDTH_DEG + 2 * TILE_OVERLAP_DEG);
    const topSpans = columns.flatMap(spans => spans.slice(-1));
    const topDeg = Math.max(0, ...columns.flat().map(span => span.topDeg));
    const project: Projector = (bearingDeg, elevationDeg) => ({
      x: wrapAngle(bearingDeg - centerBearingDeg) * pointsPerDegree,
      y: -elevationDeg * pointsPerDegree,
    });
    return {
      centerBearingDeg,
      height: Math.ceil(Math.min(topDeg, MAX_DRAWN_ELEVATION_DEG) * pointsPerDegree) + 1,
      shapes: createBuildingShapes(columns, project),
      reflectionPath: formatReflection(columns, startDeg, project),
      glintsPath: formatGlints(topSpans, project),
    };
  });
}
