import { type Coordinate, type MercatorPoint, projectToMercator, unprojectFromMercator } from '../../../shared/geo';
import type { Building, PricedBuilding } from '../../catalog';
import { type Box, CollisionIndex } from './CollisionIndex';
import { getWorldSize, MAX_ZOOM, type Size } from './viewport';

// The native map's frame rate collapses at 200 to 300 custom markers.
export const MAX_PRICE_MARKER_COUNT = 60;
export const MAX_DOT_COUNT = 120;

/** Keeps each dot outside its neighbours' 44 pt touch targets. */
const DOT_SPACING_PT = 28;
const DOT_FOOTPRINT: Size = { width: DOT_SPACING_PT, height: DOT_SPACING_PT };
/** A price marker is drawn over dots and reserves its own touch target, so a dot's centre only has to clear it. */
const DOT_CLEARANCE: Size = { width: 4, height: 4 };
const SAMPLE_COLUMN_COUNT = 2 ** 23;

// Heights in metres break ties, so each step is above the tallest building's.
const OWN_PRICE_PRIORITY = 4000;
const AREA_PRICE_PRIORITY = 2000;
const NAME_PRIORITY = 1000;

export interface BuildingMarker {
  item: PricedBuilding;
  coordinate: Coordinate;
}

export interface MarkerCandidate extends BuildingMarker {
  point: MercatorPoint;
  priority: number;
}

export interface BuildingMarkers {
  priceMarkers: BuildingMarker[];
  dots: BuildingMarker[];
}

interface LayoutOptions {
  zoom: number;
  priceMarkerSize: Size;
  /** Its marker is drawn apart from the others, which keep clear of it. */
  selectedBuilding: Building | null;
}

/** A building's own price outranks its area's, then a name, then height. */
export function createCandidate(item: PricedBuilding, isAreaLevel: boolean): MarkerCandidate {
  const { building, amountAed } = item;
  const pricePriority = isAreaLevel ? AREA_PRICE_PRIORITY : OWN_PRICE_PRIORITY;
  const priority =
    (amountAed === null ? 0 : pricePriority) + (building.name ? NAME_PRIORITY : 0) + (building.heightM ?? 0);
  return { item, coordinate: building, point: projectToMercator(building), priority };
}

function compareCandidates(first: MarkerCandidate, second: MarkerCandidate): number {
  return second.priority - first.priority || (first.item.building.id < second.item.building.id ? -1 : 1);
}

/** Keeps the best candidate of each dot-sized square, so that later steps handle hundreds instead of thousands. */
function sampleCandidates(candidates: MarkerCandidate[], worldSize: number): MarkerCandidate[] {
  const scale = worldSize / DOT_SPACING_PT;
  const bestBySquare = new Map<number, MarkerCandidate>();
  for (const candidate of candidates) {
    const squareId =
      Math.floor(candidate.point.y * scale) * SAMPLE_COLUMN_COUNT + Math.floor(candidate.point.x * scale);
    const best = bestBySquare.get(squareId);
    if (!best || candidate.priority > best.priority) {
      bestBySquare.set(squareId, candidate);
    }
  }
  return [...bestBySquare.values()];
}

/** Gives price markers to the candidates that fit without overlap, and dots to those of the rest that fit. */
export function layOutBuildingMarkers(candidates: MarkerCandidate[], options: LayoutOptions): BuildingMarkers {
  const { zoom, priceMarkerSize, selectedBuilding } = options;
  const worldSize = getWorldSize(zoom);
  const isMaxZoom = zoom >= MAX_ZOOM;
  const priceBoxes = new CollisionIndex();
  const dotBoxes = new CollisionIndex();

  function createBox({ x, y }: MercatorPoint, { width, height }: Size): Box {
    return { x: x * worldSize, y: y * worldSize, width, height };
  }

  /** The map cannot zoom in to separate buildings at one address, so their markers form a column. */
  function stackMarker(candidate: MarkerCandidate): BuildingMarker {
    const box = createBox(candidate.point, priceMarkerSize);
    while (!priceBoxes.addIfFree(box)) {
      box.y += box.height / 4;
    }
    return { item: candidate.item, coordinate: unprojectFromMercator({ x: candidate.point.x, y: box.y / worldSize }) };
  }

  if (selectedBuilding) {
    priceBoxes.add(createBox(projectToMercator(selectedBuilding), priceMarkerSize));
  }
  const priceBudget = MAX_PRICE_MARKER_COUNT - (selectedBuilding ? 1 : 0);
  const rankedCandidates = (isMaxZoom ? candidates : sampleCandidates(candidates, worldSize))
    .filter(candidate => candidate.item.building !== selectedBuilding)
    .sort(compareCandidates);

  const priceMarkers: BuildingMarker[] = [];
  const remainder: MarkerCandidate[] = [];
  for (const candidate of rankedCandidates) {
    const isPriced = candidate.item.amountAed !== null;
    if (isPriced && isMaxZoom) {
      priceMarkers.push(stackMarker(candidate));
    } else if (
      isPriced &&
      priceMarkers.length < priceBudget &&
      priceBoxes.addIfFree(createBox(candidate.point, priceMarkerSize))
    ) {
      priceMarkers.push(candidate);
    } else {
      remainder.push(candidate);
    }
  }

  const dots: BuildingMarker[] = [];
  for (const candidate of remainder) {
    if (
      dots.length < MAX_DOT_COUNT &&
      !priceBoxes.hasOverlap(createBox(candidate.point, DOT_CLEARANCE)) &&
      dotBoxes.addIfFree(createBox(candidate.point, DOT_FOOTPRINT))
    ) {
      dots.push(candidate);
    }
  }
  return { priceMarkers, dots };
}
