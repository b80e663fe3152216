import { clampValue, RADIANS_PER_DEGREE } from './angles';
import { getDistanceM, getElevationDeg, getHeightM } from './localPlane';
import { formatPolyline, type Projector, type ScreenPoint } from './projection';
import { COLUMN_COUNT, COLUMN_WIDTH_DEG, groupSpansByPrism, type VisibleSpan } from './visibility';

export const SHADE_COUNT = 5;
const SUNSET_BEARING_DEG = 265;
const FLOOR_HEIGHT_M = 3.8;
const WINDOW_WIDTH_M = 3.4;
// Far floors are merged and near ones divided, so that every facade has a visible texture.
const MIN_FLOOR_SPACING_DEG = 0.4;
const MAX_FLOOR_SPACING_DEG = 1.3;
const MAX_WINDOW_WIDTH_DEG = 0.8;
/** The top of the demo's view at its highest pitch. */
export const MAX_DRAWN_ELEVATION_DEG = 68;
/** Bounds the number of floors drawn on a building that the observer stands next to. */
const MIN_TEXTURE_DISTANCE_M = 20;
const LIT_WINDOW_SHARE = 0.1;
/** A straight roofline is a curve in a panorama, so a long wall is drawn in sections. */
const MAX_SECTION_COLUMN_COUNT = 25;

/** A building's visible walls as SVG paths. */
export interface BuildingShape {
  id: string;
  distanceM: number;
  /** Indexed from full shadow to full light. A shade that no wall has is ''. */
  wallPathsByShade: string[];
  floorsPath: string;
  litWindowsPath: string;
}

/** Adjacent spans of one wall. */
type Section = VisibleSpan[];

/** Returns the columns from `startDeg` to `endDeg`, which may lie outside 0° to 360°. */
export function sliceColumns(spansByColumn: VisibleSpan[][], startDeg: number, endDeg: number): VisibleSpan[][] {
  const firstColumn = Math.floor(startDeg / COLUMN_WIDTH_DEG) + COLUMN_COUNT;
  const columnCount = Math.ceil((endDeg - startDeg) / COLUMN_WIDTH_DEG);
  return Array.from({ length: columnCount }, (_, index) => spansByColumn[(firstColumn + index) % COLUMN_COUNT]);
}

function splitIntoSections(spans: VisibleSpan[]): Section[] {
  const sections: Section[] = [];
  spans.forEach((span, index) => {
    const previous = spans[index - 1];
    if (previous?.wall === span.wall && previous.column === span.column - 1 && span.column % MAX_SECTION_COLUMN_COUNT) {
      sections[sections.length - 1].push(span);
    } else {
      sections.push([span]);
    }
  });
  return sections;
}

/** The two ends of a horizontal line across a section, at `heightM` above the ground. */
function projectLine(section: Section, heightM: number, project: Projector): (ScreenPoint | null)[] {
  const first = section[0];
  const last = section[section.length - 1];
  return [
    project(first.column * COLUMN_WIDTH_DEG, Math.max(getElevationDeg(heightM, first.distanceM), 0)),
    project((last.column + 1) * COLUMN_WIDTH_DEG, Math.max(getElevationDeg(heightM, last.distanceM), 0)),
  ];
}

/** A repeatable pseudo-random number from 0 to 1. */
export function hashCell(column: number, row: number): number {
  return Math.abs(Math.sin(column * 127.1 + row * 311.7) * 43758.5453) % 1;
}

function createBuildingShape(spans: VisibleSpan[], project: Projector): BuildingShape {
  const { id, ring, heightM } = spans[0].wall.prism;
  const distanceM = Math.min(...ring.map(getDistanceM));
  const metersPerDegree = Math.max(distanceM, MIN_TEXTURE_DISTANCE_M) * RADIANS_PER_DEGREE;
  const floorSpacingM =
    metersPerDegree * clampValue(FLOOR_HEIGHT_M / metersPerDegree, MIN_FLOOR_SPACING_DEG, MAX_FLOOR_SPACING_DEG);
  const windowColumnCount = Math.ceil(
    Math.min(WINDOW_WIDTH_M / metersPerDegree, MAX_WINDOW_WIDTH_DEG) / COLUMN_WIDTH_DEG,
  );
  const wallPathsByShade = Array.from({ length: SHADE_COUNT }, () => '');
  let floorsPath = '';
  let litWindowsPath = '';

  for (const section of splitIntoSections(spans)) {
    const baseM = Math.min(...section.map(span => getHeightM(span.bottomDeg, span.distanceM)));
    const light = (1 + Math.cos((section[0].wall.facingDeg - SUNSET_BEARING_DEG) * RADIANS_PER_DEGREE)) / 2;
    const corners = [
      ...projectLine(section, heightM, project),
      ...projectLine(section, baseM - floorSpacingM, project).reverse(),
    ];
    wallPathsByShade[Math.round(light * (SHADE_COUNT - 1))] += corners.includes(null)
      ? ''
      : `${formatPolyline(corners)}Z`;

    const topFloorM = Math.min(heightM, getHeightM(MAX_DRAWN_ELEVATION_DEG, section[0].distanceM));
    const windowStarts = section.flatMap(({ column }, index) => (column % windowColumnCount === 0 ? [index] : []));
    for (let floor = Math.ceil(baseM / floorSpacingM); (floor + 1) * floorSpacingM < topFloorM; floor++) {
      floorsPath += formatPolyline(projectLine(section, floor * floorSpacingM, project));
      for (const start of windowStarts) {
        if (hashCell(section[start].column, floor) < LIT_WINDOW_SHARE) {
          const windowSpans = section.slice(start, start + windowColumnCount);
          litWindowsPath += formatPolyline(projectLine(windowSpans, (floor + 0.5) * floorSpacingM, project));
        }
      }
    }
  }
  return { id, distanceM, wallPathsByShade, floorsPath, litWindowsPath };
}

function getMeanDistanceM(spans: VisibleSpan[]): number {
  return spans.reduce((sum, span) => sum + span.distanceM, 0) / spans.length;
}

/** Returns the shapes in drawing order, farthest first. */
export function createBuildingShapes(columns: VisibleSpan[][], project: Projector): BuildingShape[] {
  return [...groupSpansByPrism(columns).values()]
    .map(spans => ({ spans, meanDistanceM: getMeanDistanceM(spans) }))
    .sort((first, second) => second.meanDistanceM - first.meanDistanceM)
    .map(({ spans }) => createBuildingShape(spans, project));
}

export interface Direction {
  bearingDeg: number;
  elevationDeg: number;
}

/** Returns the corners of the line where buildings meet the sky, clockwise from north. */
export function traceSilhouette(spansByColumn: VisibleSpan[][]): Direction[] {
  const topSpans = spansByColumn.map(spans => spans.filter(span => span.wall.prism.isOccluder).pop());
  return topSpans.flatMap((span, column) => {
    const previous = topSpans[(column + COLUMN_COUNT - 1) % COLUMN_COUNT];
    const bearingDeg = column * COLUMN_WIDTH_DEG;
    const corner = { bearingDeg, elevationDeg: span?.topDeg ?? 0 };
    if (span?.wall.prism !== previous?.wall.prism) {
      return [{ bearingDeg, elevationDeg: previous?.topDeg ?? 0 }, corner];
    }
    return span?.wall !== previous?.wall || column % MAX_SECTION_COLUMN_COUNT === 0 ? [corner] : [];
  });
}

/** Returns the corners within `halfAngleDeg` of `headingDeg`, from left to right. */
export function sliceSilhouette(silhouette: Direction[], headingDeg: number, halfAngleDeg: number): Direction[] {
  return [-360, 0, 360].flatMap(turnDeg =>
    silhouette.filter(({ bearingDeg }) => Math.abs(bearingDeg + turnDeg - headingDeg) <= halfAngleDeg),
  );
}
