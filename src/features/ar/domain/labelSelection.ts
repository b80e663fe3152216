import { type Anchor, HYSTERESIS_MARGIN, type ViewGeometry } from './anchors';
import {
  CLEARANCE,
  findCardX,
  getCardWidth,
  getLabelCapacity,
  getRowY,
  isLeaderInRow,
  isRowInArea,
  type LabelLayout,
  type Placement,
} from './labelLayout';

/** This many towers get a label even if leaders cross. Farther ones get one only where it adds no crossing. */
const GUARANTEED_LABEL_COUNT = 5;
const REFINEMENT_PASS_COUNT = 2;
// Costs, in points of leader length.
const BELOW_ANCHOR_COST = 70;
const CROSSED_LEADER_COST = 1000;
const COVERED_ANCHOR_COST = 2000;

/** Visible towers come first, but leave up to half of the labels to occluded ones, which the user has asked for. */
function rankAnchors(anchors: Anchor[], capacity: number): Anchor[] {
  const visible = anchors.filter(({ target }) => !target.isOccluded);
  const occluded = anchors.filter(({ target }) => target.isOccluded);
  const visibleCount = capacity - Math.min(occluded.length, Math.floor(capacity / 2));
  return [...visible.slice(0, visibleCount), ...occluded].slice(0, capacity);
}

function listRows(view: ViewGeometry): number[] {
  const { top, bottom, rowHeight } = view.area;
  const lowestRow = Math.floor((getRowY(0, view) - bottom) / rowHeight);
  return Array.from({ length: Math.ceil((bottom - top) / rowHeight) + 1 }, (_, index) => lowestRow + index).filter(
    row => isRowInArea(row, view, HYSTERESIS_MARGIN),
  );
}

function computeConflictCost(placements: Placement[], view: ViewGeometry): number {
  let cost = 0;
  for (const card of placements) {
    const cardX = findCardX(card, placements, view);
    for (const other of placements) {
      if (Math.abs(other.anchorX - cardX) > (card.cardWidth + CLEARANCE) / 2) {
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

function computeCost(placements: Placement[], view: ViewGeometry): number {
  return placements.reduce(
    (cost, { cardY, anchorY }) => cost + Math.abs(cardY - anchorY) + (cardY > anchorY ? BELOW_ANCHOR_COST : 0),
    computeConflictCost(placements, view),
  );
}

/** Moves `card` to `row`. The label that held that row takes the card's. */
function swapIntoRow(card: Placement, row: number, placements: Placement[], view: ViewGeometry): void {
  const holder = placements.find(other => other.row === row) ?? card;
  holder.row = card.row;
  holder.cardY = card.cardY;
  card.row = row;
  card.cardY = getRowY(row, view);
}

function moveToCheapestRow(card: Placement, rows: number[], placements: Placement[], view: ViewGeometry): void {
  const costs = rows.map(row => {
    const previousRow = card.row;
    swapIntoRow(card, row, placements, view);
    const cost = computeCost(placements, view);
    swapIntoRow(card, previousRow, placements, view);
    return cost;
  });
  swapIntoRow(card, rows[costs.indexOf(Math.min(...costs))], placements, view);
}

/**
 * Decides which of `anchors` (nearest first) have a label. Labels of `currentLayout` keep their rows, and new ones take
 * the free rows with the shortest leaders and the fewest crossings.
 */
export function selectLabels(
  currentLayout: LabelLayout,
  anchors: Anchor[],
  cardWidths: ReadonlyMap<string, number>,
  view: ViewGeometry,
): LabelLayout {
  const candidates = rankAnchors(anchors, getLabelCapacity(view.area));
  const hasOccluded = candidates.some(({ target }) => target.isOccluded);
  const guaranteedCount = hasOccluded ? candidates.length : GUARANTEED_LABEL_COUNT;
  const layout = new Map<string, Placement>();
  for (const { target } of candidates) {
    const placement = currentLayout.get(target.buildingId);
    if (placement) {
      layout.set(target.buildingId, placement);
    }
  }
  const rows = listRows(view);
  const listFreeRows = (): number[] => rows.filter(row => ![...layout.values()].some(card => card.row === row));
  const openRows = listFreeRows();
  const isNew = ({ target }: Anchor): boolean => !currentLayout.has(target.buildingId);

  function addLabel({ target, x, y }: Anchor): Placement {
    const freeRows = listFreeRows();
    const [row] = freeRows;
    const cardWidth = getCardWidth(target, cardWidths);
    const card = { anchorX: x, anchorY: y, cardX: x, cardY: getRowY(row, view), cardWidth, row };
    layout.set(target.buildingId, card);
    moveToCheapestRow(card, freeRows, [...layout.values()], view);
    return card;
  }

  const newCards = candidates.slice(0, guaranteedCount).filter(isNew).map(addLabel);
  for (let pass = 0; newCards.length > 1 && pass < REFINEMENT_PASS_COUNT; pass++) {
    newCards.forEach(card => moveToCheapestRow(card, openRows, [...layout.values()], view));
  }
  for (const anchor of candidates.slice(guaranteedCount).filter(isNew)) {
    const previousCost = computeConflictCost([...layout.values()], view);
    const card = addLabel(anchor);
    if (computeConflictCost([...layout.values()], view) > previousCost) {
      layout.delete(anchor.target.buildingId);
    } else {
      newCards.push(card);
    }
  }
  for (const card of newCards) {
    card.cardX = findCardX(card, [...layout.values()], view);
  }
  return layout;
}
