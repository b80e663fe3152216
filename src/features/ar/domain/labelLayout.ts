import { type Anchor, HYSTERESIS_MARGIN, type LabelArea, type ViewGeometry } from './anchors';
import { clampValue } from './angles';
import { getPointsPerDegree } from './projection';
import { MAX_LABEL_DISTANCE_M, type Target } from './scene';

/** A label's card, and the vertical leader line from it to the anchor. Positions are centres, in points. */
export interface Placement {
  anchorX: number;
  anchorY: number;
  cardX: number;
  cardY: number;
  cardWidth: number;
  /** No two labels share a row, so cards cannot overlap. */
  row: number;
}

/** Keyed by building id. */
export type LabelLayout = ReadonlyMap<string, Placement>;

/** The distance that a card keeps from other labels' leaders and anchors. */
export const CLEARANCE = 10;
const FARTHEST_LABEL_SCALE = 0.82;
const TYPICAL_CARD_WIDTH = 165;
const SCREEN_MARGIN = 4;
const MAX_SLIDE_PER_FRAME = 6;

export function getLabelScale(distanceM: number): number {
  return 1 - (1 - FARTHEST_LABEL_SCALE) * Math.sqrt(distanceM / MAX_LABEL_DISTANCE_M);
}

/** `cardWidths` holds the widths of the cards that have been rendered. */
export function getCardWidth({ buildingId, distanceM }: Target, cardWidths: ReadonlyMap<string, number>): number {
  return cardWidths.get(buildingId) ?? TYPICAL_CARD_WIDTH * getLabelScale(distanceM);
}

/** The number of rows that is available at any pitch. */
export function getLabelCapacity({ top, bottom, rowHeight }: LabelArea): number {
  return Math.max(Math.floor((bottom - top - 2 * HYSTERESIS_MARGIN) / rowHeight) - 1, 0);
}

/** Rows are counted from the horizon, so cards move with the scene when the phone tilts. */
export function getRowY(row: number, { pose, viewport, area }: ViewGeometry): number {
  return viewport.height / 2 + pose.pitchDeg * getPointsPerDegree(viewport) - row * area.rowHeight;
}

export function isRowInArea(row: number, view: ViewGeometry, margin: number): boolean {
  const inset = view.area.rowHeight / 2 + margin;
  const rowY = getRowY(row, view);
  return rowY >= view.area.top + inset && rowY <= view.area.bottom - inset;
}

/** True if a label's leader or anchor lies in the row at `rowY`. */
export function isLeaderInRow({ anchorY, cardY }: Placement, rowY: number, { area }: ViewGeometry): boolean {
  const reach = (area.rowHeight + CLEARANCE) / 2;
  return rowY > Math.min(anchorY - reach, cardY) && rowY < Math.max(anchorY + reach, cardY);
}

/** Keeps a card over its own leader and on the screen. */
function constrainCardX(cardX: number, { anchorX, cardWidth }: Placement, { viewport }: ViewGeometry): number {
  const halfWidth = cardWidth / 2;
  const attachedX = clampValue(cardX, anchorX - halfWidth + CLEARANCE, anchorX + halfWidth - CLEARANCE);
  return clampValue(attachedX, SCREEN_MARGIN + halfWidth, viewport.width - SCREEN_MARGIN - halfWidth);
}

/** Centres a card on its leader, or shifts it off the leaders that pass through its row. */
export function findCardX(card: Placement, placements: Placement[], view: ViewGeometry): number {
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

/** Moves labels to their anchors in a new frame. A label keeps its row, and is dropped if that row leaves the area. */
export function moveLabels(
  layout: LabelLayout,
  anchors: Anchor[],
  cardWidths: ReadonlyMap<string, number>,
  view: ViewGeometry,
): LabelLayout {
  const movedLayout = new Map<string, Placement>();
  for (const { target, x, y } of anchors) {
    const previous = layout.get(target.buildingId);
    if (previous && isRowInArea(previous.row, view, 0)) {
      movedLayout.set(target.buildingId, {
        anchorX: x,
        anchorY: y,
        cardX: x + previous.cardX - previous.anchorX,
        cardY: getRowY(previous.row, view),
        cardWidth: getCardWidth(target, cardWidths),
        row: previous.row,
      });
    }
  }
  const placements = [...movedLayout.values()];
  for (const card of placements) {
    const slide = clampValue(findCardX(card, placements, view) - card.cardX, -MAX_SLIDE_PER_FRAME, MAX_SLIDE_PER_FRAME);
    card.cardX = constrainCardX(card.cardX + slide, card, view);
  }
  return movedLayout;
}
