import type { PricedBuilding, PriceFigures } from '../../catalog';

type UnitType = Pick<PriceFigures, 'bedroom' | 'isStudio'>;

const UNIT_TYPES: UnitType[] = [
  { bedroom: 'STUDIO_1BR', isStudio: false },
  { bedroom: 'BR2', isStudio: false },
  { bedroom: 'BR3', isStudio: false },
  { bedroom: 'STUDIO_1BR', isStudio: true },
];
const UNIT_TYPE_INDEXES = { STUDIO_1BR: 0, BR2: 1, BR3: 2, STUDIO: 3 };

/** The amounts of each of `UNIT_TYPES`. */
export type AmountsByUnitType = number[][];

export interface TypicalPrice {
  unitType: UnitType;
  amountAed: number;
}

export function groupAmounts(items: PricedBuilding[]): AmountsByUnitType {
  const groups: AmountsByUnitType = [[], [], [], []];
  for (const { figures, amountAed } of items) {
    if (figures !== null && amountAed !== null) {
      groups[UNIT_TYPE_INDEXES[figures.isStudio ? 'STUDIO' : figures.bedroom]].push(amountAed);
    }
  }
  return groups;
}

/** Returns the lower median of the most common unit type, so that the figure never mixes studios with 3BRs. */
export function computeTypicalPrice(cellAmounts: AmountsByUnitType[]): TypicalPrice | null {
  const counts = [0, 0, 0, 0];
  for (const groups of cellAmounts) {
    for (let index = 0; index < counts.length; index++) {
      counts[index] += groups[index].length;
    }
  }
  const count = Math.max(...counts);
  if (count === 0) {
    return null;
  }
  const unitTypeIndex = counts.indexOf(count);
  const amounts = ([] as number[]).concat(...cellAmounts.map(groups => groups[unitTypeIndex]));
  // A typed array sorts without calling back into JavaScript.
  const sortedAmounts = new Uint32Array(amounts).sort();
  return { unitType: UNIT_TYPES[unitTypeIndex], amountAed: sortedAmounts[Math.floor((count - 1) / 2)] };
}
