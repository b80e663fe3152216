import { type Anchor, HYSTERESIS_MARGIN, type ViewGeometry } from './anchors';
import { clampValue } from './angles';
import { getPointsPerDegree } from './projection';
import { MAX_LABEL_DISTANCE_M } from './scene';

/** A label's card, and the vertical leader line from it to the anchor. Positions are centres, in points. */
export interface Placement {
  anchorX: number;
  anchorY: number;
  cardX: number;
  cardY: number;
  cardWidth: number;
  row: number;
}

/** Keyed by building id. */
export type LabelLayout = ReadonlyMap<string, Placement>;

const FARTHEST_LABEL_SCALE = 0.82;
const UNMEASURED_CARD_WIDTH = 160;
const SCREEN_MARGIN = 4;
const CLEARANCE = 10;
const MAX_SLIDE_PER_FRAME = 6;
// Costs of a row, in points of leader length.
const BELOW_ANCHOR_COST = 70;
const CROSSED_LEADER_COST = 200;
const COVERED_ANCHOR_COST = 600;

export function getLabelScale(distanceM: number): number {
  return 1 - (1 - FARTHEST_LABEL_SCALE) * Math.sqrt(distanceM / MAX_LABEL_DISTANCE_M);
}

/** The number of rows that is available at any pitch. */
export function getLabelCapacity({ top, bottom, rowHeight }: ViewGeometry['area']): number {
  return Math.max(Math.floor((bottom - top - 2 * HYSTERESIS_MARGIN) / rowHeight) - 1, 0);
}

/** Rows are counted from the horizon, so cards move with the scene when the phone tilts. */
function getRowY(row: number, { pose, viewport, area }: ViewGeometry): number {
  return viewport.height / 2 + pose.pitchDeg * getPointsPerDegree(viewport) - row * area.rowHeight;
}

function isRowInArea(row: number, view: ViewGeometry, margin: number): boolean {
  const inset = view.area.rowHeight / 2 + margin;
  const rowY = getRowY(row, view);
  return rowY >= view.area.top + inset && rowY <= view.area.bottom - inset;
}

function listFreeRows(placements: Placement[], view: ViewGeometry): number[] {
  const { top, bottom, rowHeight } = view.area;
  const lowestRow = Math.floor((getRowY(0, view) - bottom) / rowHeight);
  return Array.from({ length: Math.ceil((bottom - top) / rowHeight) + 1 }, (_, index) => lowestRow + index).filter(
    row => isRowInArea(row, view, HYSTERESIS_MARGIN) && !placements.some(placement => placement.row === row),
  );
}

function isLeaderInRow({ anchorY, cardY }: Placement, rowY: number, { area }: ViewGeometry): boolean {
  const reach = area.rowHeight / 2;
  return rowY > Math.min(anchorY - reach, cardY) && rowY < Math.max(anchorY + reach, cardY);
}

/** Keeps a card over its own leader and on the screen. */
function constrainCardX(cardX: number, { anchorX, cardWidth }: Placement, { viewport }: ViewGeometry): number {
  const halfWidth = cardWidth / 2;
  const attachedX = clampValue(cardX, anchorX - halfWidth + CLEARANCE, anchorX + halfWidth - CLEARANCE);
  return clampValue(attachedX, SCREEN_MARGIN + halfWidth, viewport.width - SCREEN_MARGIN - halfWidth);
}

/** Centres a card on its leader, or shifts it off the leaders that pass through its row. */
function findCardX(card: Placement, placements: Placement[], view: ViewGeometry): number {
  const reach = card.cardWidth / 2 + CLEARANCE;
  let minX = -Infinity;
  let maxX = Infinity;
  for (const other of placements) {
    if (other !== card && isLeaderInRow(other, card.cardY, view)) {
      if (other.anchorX < card.anchorX) {
        minX = Math.max(minX, other.anchorX + reach);
      } else {
        maxX = Math.min(maxX, other.anchorX - reach);
      }
    }
  }
  return constrainCardX(clampValue(card.anchorX, minX, maxX), card, view);
}

function computeLayoutCost(placements: Placement[], view: ViewGeometry): number {
  let cost = 0;
  for (const card of placements) {
    cost += Math.abs(card.cardY - card.anchorY) + (card.cardY > card.anchorY ? BELOW_ANCHOR_COST : 0);
    const cardX = findCardX(card, placements, view);
    for (const other of placements) {
      if (Math.abs(other.anchorX - cardX) > card.cardWidth / 2) {
        continue;
      }
      if (Math.abs(other.anchorY - card.cardY) < view.area.rowHeight / 2 + CLEARANCE) {
        cost += COVERED_ANCHOR_COST;
      } else if (other !== card && isLeaderInRow(other, card.cardY, view)) {
        cost += CROSSED_LEADER_COST;
      }
    }
  }
  return cost;
}

function moveToRow(placement: Placement, row: number, view: ViewGeometry): void {
  placement.row = row;
  placement.cardY = getRowY(row, view);
}

function moveToCheapestRow(card: Placement, others: Placement[], view: ViewGeometry): void {
  const rows = listFreeRows(others, view);
  const costs = rows.map(row => {
    moveToRow(card, row, view);
    return computeLayoutCost([...others, card], view);
  });
  moveToRow(card, rows[costs.indexOf(Math.min(...costs))], view);
}

/**
 * Gives each anchor a row of its own, so cards cannot overlap. A label keeps its row for as long as that row is in the
 * area, and only slides sideways. `anchors` holds at most `getLabelCapacity` items.
 */
export function layOutLabels(
  anchors: Anchor[],
  previousLayout: LabelLayout,
  cardWidths: ReadonlyMap<string, number>,
  view: ViewGeometry,
): LabelLayout {
  const layout = new Map<string, Placement>();
  const placements: Placement[] = [];
  const newPlacements: Placement[] = [];
  for (const { target, x, y } of anchors) {
    const cardWidth = cardWidths.get(target.buildingId) ?? UNMEASURED_CARD_WIDTH;
    const placement = { anchorX: x, anchorY: y, cardX: x, cardY: y, cardWidth, row: 0 };
    const previous = previousLayout.get(target.buildingId);
    if (previous && isRowInArea(previous.row, view, 0)) {
      moveToRow(placement, previous.row, view);
      placement.cardX += previous.cardX - previous.anchorX;
      placements.push(placement);
    } else {
      newPlacements.push(placement);
    }
    layout.set(target.buildingId, placement);
  }

  for (const placement of newPlacements) {
    moveToCheapestRow(placement, placements, view);
    placements.push(placement);
  }
  for (const placement of placements) {
    const maxSlide = newPlacements.includes(placement) ? Infinity : MAX_SLIDE_PER_FRAME;
    const slide = clampValue(findCardX(placement, placements, view) - placement.cardX, -maxSlide, maxSlide);
    placement.cardX = constrainCardX(placement.cardX + slide, placement, view);
  }
  return layout;
}

/** Keeps the first `capacity` anchors. Visible towers come first, but leave up to half of the labels to occluded ones. */
export function selectAnchors(anchors: Anchor[], capacity: number): Anchor[] {
  const visible = anchors.filter(({ target }) => !target.isOccluded);
  const occluded = anchors.filter(({ target }) => target.isOccluded);
  const visibleCount = capacity - Math.min(occluded.length, Math.floor(capacity / 2));
  return [...visible.slice(0, visibleCount), ...occluded].slice(0, capacity);
}
