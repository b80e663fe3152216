import { groupBy } from '../../../shared/collections';
import type { Coordinate, LocalPoint } from '../../../shared/geo';
import { wrapAngle } from './angles';
import { createLocalPlane, getBearingDeg, getDistanceM, getElevationDeg, type LocalPlane } from './localPlane';
import {
  findVisibleSpans,
  getAreaSquareDeg,
  getColumnBearingDeg,
  groupSpansByPrism,
  type Prism,
  type VisibleSpan,
} from './visibility';

export const MAX_LABEL_DISTANCE_M = 1500;
const MIN_VISIBLE_AREA_SQUARE_DEG = 0.5;
/** For a listed building without a height. It occludes nothing, because the height is a guess. */
const ASSUMED_HEIGHT_M = 30;
/** For a listed building without an outline. */
const ASSUMED_WIDTH_M = 30;
const ANCHOR_INSET_DEG = 1.2;

export interface SceneBuilding extends Coordinate {
  id: string;
  heightM: number | null;
}

export interface SceneOutline {
  id: string;
  heightM: number | null;
  /** lon, lat, lon, lat, …, counterclockwise. */
  ring: number[];
}

/** Where a building's label can point: at `bearingDeg`, between the two elevations, and preferably the highest. */
export interface Target {
  buildingId: string;
  distanceM: number;
  bearingDeg: number;
  minElevationDeg: number;
  maxElevationDeg: number;
  isOccluded: boolean;
}

/** What can be seen from one position, in every direction. It does not depend on the pose. */
export interface Scene {
  /** Nearest first. */
  targets: Target[];
  spansByColumn: VisibleSpan[][];
}

function convertRing(ring: number[], toLocalPoint: LocalPlane): LocalPoint[] {
  return Array.from({ length: ring.length / 2 }, (_, index) => toLocalPoint(ring[2 * index + 1], ring[2 * index]));
}

function createSquareRing({ east, north }: LocalPoint): LocalPoint[] {
  const halfWidthM = ASSUMED_WIDTH_M / 2;
  return [
    { east: east - halfWidthM, north: north - halfWidthM },
    { east: east + halfWidthM, north: north - halfWidthM },
    { east: east + halfWidthM, north: north + halfWidthM },
    { east: east - halfWidthM, north: north + halfWidthM },
  ];
}

function createPrism(id: string, ring: LocalPoint[], heightM: number | null): Prism {
  return { id, ring, heightM: heightM ?? ASSUMED_HEIGHT_M, isOccluder: heightM !== null };
}

/** Returns the span that halves the visible area, which is on the building even when another one splits it. */
function findMedianSpan(spans: VisibleSpan[], centerBearingDeg: number): VisibleSpan | undefined {
  const totalArea = spans.reduce((sum, span) => sum + getAreaSquareDeg(span), 0);
  if (totalArea < MIN_VISIBLE_AREA_SQUARE_DEG) {
    return undefined;
  }
  const getOffsetDeg = ({ column }: VisibleSpan): number => wrapAngle(getColumnBearingDeg(column) - centerBearingDeg);
  let cumulativeArea = 0;
  return [...spans]
    .sort((first, second) => getOffsetDeg(first) - getOffsetDeg(second))
    .find(span => (cumulativeArea += getAreaSquareDeg(span)) >= totalArea / 2);
}

function createTarget({ id, heightM }: SceneBuilding, center: LocalPoint, spans: VisibleSpan[]): Target {
  const distanceM = getDistanceM(center);
  const centerBearingDeg = getBearingDeg(center);
  const span = findMedianSpan(spans, centerBearingDeg);
  const bottomDeg = span?.bottomDeg ?? 0;
  const topDeg = span?.topDeg ?? getElevationDeg(heightM ?? ASSUMED_HEIGHT_M, distanceM);
  const insetDeg = Math.min(ANCHOR_INSET_DEG, (topDeg - bottomDeg) / 2);
  // Columns are 0.2° wide, so the exact centre is the better bearing wherever it is as good as the median.
  const isCenterUsable = !span || Math.abs(wrapAngle(getColumnBearingDeg(span.column) - centerBearingDeg)) < 0.2;
  return {
    buildingId: id,
    distanceM,
    bearingDeg: isCenterUsable ? centerBearingDeg : getColumnBearingDeg(span.column),
    minElevationDeg: bottomDeg + insetDeg,
    maxElevationDeg: topDeg - insetDeg,
    isOccluded: !span,
  };
}

export function buildScene(observer: Coordinate, buildings: SceneBuilding[], outlines: SceneOutline[]): Scene {
  const toLocalPoint = createLocalPlane(observer);
  const isInRange = (point: LocalPoint): boolean => getDistanceM(point) <= MAX_LABEL_DISTANCE_M;
  const buildingsInRange = buildings
    .map(building => ({ building, center: toLocalPoint(building.lat, building.lon) }))
    .filter(({ center }) => isInRange(center));

  const prismsById = new Map<string, Prism>();
  for (const { building, center } of buildingsInRange) {
    prismsById.set(building.id, createPrism(building.id, createSquareRing(center), building.heightM));
  }
  for (const { id, ring, heightM } of outlines) {
    if (prismsById.has(id) || (heightM !== null && isInRange(toLocalPoint(ring[1], ring[0])))) {
      prismsById.set(id, createPrism(id, convertRing(ring, toLocalPoint), heightM));
    }
  }

  const spansByColumn = findVisibleSpans([...prismsById.values()]);
  const spansById = groupSpansByPrism(spansByColumn);
  const targets = buildingsInRange
    .map(({ building, center }) => createTarget(building, center, spansById.get(building.id) ?? []))
    .sort((first, second) => first.distanceM - second.distanceM);
  return { targets, spansByColumn };
}

function isMoreProminent(target: Target, other: Target): boolean {
  return target.isOccluded === other.isOccluded ? target.maxElevationDeg > other.maxElevationDeg : other.isOccluded;
}

/** Keeps the most prominent of the targets that share a key, as a tower and its podium can share a name. */
export function removeDuplicateTargets(targets: Target[], getKey: (target: Target) => string): Target[] {
  const keptTargets = new Set(
    [...groupBy(targets, getKey).values()].map(group =>
      group.reduce((best, target) => (isMoreProminent(target, best) ? target : best)),
    ),
  );
  return targets.filter(target => keptTargets.has(target));
}
