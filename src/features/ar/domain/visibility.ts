import { groupBy } from '../../../shared/collections';
import { isOriginInRing, type LocalPoint } from '../../../shared/geo';
import { RADIANS_PER_DEGREE } from './angles';
import { getBearingDeg, getElevationDeg } from './localPlane';

/** The horizon is divided into columns, and one ray is cast through the middle of each. */
export const COLUMN_COUNT = 1800;
export const COLUMN_WIDTH_DEG = 360 / COLUMN_COUNT;

/** A building as a prism on a counterclockwise ring. */
export interface Prism {
  id: string;
  ring: LocalPoint[];
  heightM: number;
  isOccluder: boolean;
}

export interface Wall {
  prism: Prism;
  /** The bearing that the wall's outer side faces. */
  facingDeg: number;
}

/** The part of a wall that shows in one column. */
export interface VisibleSpan {
  wall: Wall;
  column: number;
  distanceM: number;
  bottomDeg: number;
  topDeg: number;
}

interface Hit {
  wall: Wall;
  distanceM: number;
}

export function getColumnBearingDeg(column: number): number {
  return (column + 0.5) * COLUMN_WIDTH_DEG;
}

/** Adds the wall from `start` to `end` to each column that it crosses, if it faces the observer. */
function addWallHits(hitsByColumn: Hit[][], prism: Prism, start: LocalPoint, end: LocalPoint): void {
  const crossProduct = start.east * end.north - start.north * end.east;
  if (crossProduct >= 0) {
    return;
  }
  const startDeg = getBearingDeg(start);
  const endDeg = getBearingDeg(end);
  // A wall covers less than 180°, so a larger difference means that it crosses north.
  const unwrappedEndDeg = startDeg - endDeg > 180 ? endDeg + 360 : endDeg;
  const firstColumn = Math.round(startDeg / COLUMN_WIDTH_DEG);
  const endColumn = Math.round(unwrappedEndDeg / COLUMN_WIDTH_DEG);
  if (firstColumn >= endColumn) {
    return;
  }
  const normal = { east: end.north - start.north, north: start.east - end.east };
  const wall = { prism, facingDeg: getBearingDeg(normal) };
  for (let column = firstColumn; column < endColumn; column++) {
    const bearing = getColumnBearingDeg(column) * RADIANS_PER_DEGREE;
    const distanceM = crossProduct / (Math.sin(bearing) * normal.east + Math.cos(bearing) * normal.north);
    hitsByColumn[column % COLUMN_COUNT].push({ wall, distanceM });
  }
}

function findColumnSpans(hits: Hit[], column: number): VisibleSpan[] {
  const spans: VisibleSpan[] = [];
  let occludedUpToDeg = 0;
  for (const { wall, distanceM } of hits.sort((first, second) => first.distanceM - second.distanceM)) {
    const topDeg = getElevationDeg(wall.prism.heightM, distanceM);
    if (topDeg > occludedUpToDeg && !spans.some(span => span.wall.prism === wall.prism)) {
      spans.push({ wall, column, distanceM, bottomDeg: occludedUpToDeg, topDeg });
      occludedUpToDeg = wall.prism.isOccluder ? topDeg : occludedUpToDeg;
    }
  }
  return spans;
}

/** Returns each column's visible spans, nearest first. A prism that contains the observer is left out. */
export function findVisibleSpans(prisms: Prism[]): VisibleSpan[][] {
  const hitsByColumn = Array.from({ length: COLUMN_COUNT }, (): Hit[] => []);
  for (const prism of prisms.filter(({ ring }) => !isOriginInRing(ring))) {
    prism.ring.forEach((start, index, ring) =>
      addWallHits(hitsByColumn, prism, start, ring[(index + 1) % ring.length]),
    );
  }
  return hitsByColumn.map(findColumnSpans);
}

/** Groups spans by prism id, in column order. */
export function groupSpansByPrism(spansByColumn: VisibleSpan[][]): Map<string, VisibleSpan[]> {
  return groupBy(spansByColumn.flat(), span => span.wall.prism.id);
}

export function getAreaSquareDeg({ bottomDeg, topDeg }: VisibleSpan): number {
  const sineDifference = Math.sin(topDeg * RADIANS_PER_DEGREE) - Math.sin(bottomDeg * RADIANS_PER_DEGREE);
  return (COLUMN_WIDTH_DEG * sineDifference) / RADIANS_PER_DEGREE;
}
