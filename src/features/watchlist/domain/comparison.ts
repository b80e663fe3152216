import { isAreaLevel, type PriceFigures } from '../../catalog';
import type { Costs } from '../../costs';
import { type Bedroom, BEDROOMS, type PriceMode } from '../../settings';

export interface ComparedApartment {
  figures: PriceFigures;
  costs: Costs;
}

interface MetricDefinition {
  getValue: (apartment: ComparedApartment) => number | null;
  format: 'COMPACT' | 'INTEGER' | 'PERCENT';
  selectBest: (...values: number[]) => number;
  /** The estimates that the value is made from. */
  sources: PriceMode[];
}

const METRICS = {
  RENT: { getValue: ({ figures }) => figures.rentAedYear, format: 'COMPACT', selectBest: Math.min, sources: ['RENT'] },
  PRICE: { getValue: ({ figures }) => figures.buyAed, format: 'COMPACT', selectBest: Math.min, sources: ['BUY'] },
  GROSS_YIELD: {
    getValue: ({ figures }) => figures.grossYieldPct,
    format: 'PERCENT',
    selectBest: Math.max,
    sources: ['RENT', 'BUY'],
  },
  NET_YIELD: {
    getValue: ({ costs }) => costs.netYieldPct,
    format: 'PERCENT',
    selectBest: Math.max,
    sources: ['RENT', 'BUY'],
  },
  PRICE_PER_SQFT: {
    getValue: ({ figures }) => figures.pricePerSqftAed,
    format: 'INTEGER',
    selectBest: Math.min,
    sources: ['BUY'],
  },
  SIZE: { getValue: ({ figures }) => figures.sizeSqft, format: 'INTEGER', selectBest: Math.max, sources: [] },
  MOVE_IN: {
    getValue: ({ costs }) => costs.moveIn?.totalAed ?? null,
    format: 'INTEGER',
    selectBest: Math.min,
    sources: ['RENT'],
  },
  TOTAL_COST: {
    getValue: ({ costs }) => costs.purchase?.totalAed ?? null,
    format: 'COMPACT',
    selectBest: Math.min,
    sources: ['BUY'],
  },
} satisfies Record<string, MetricDefinition>;

export type ComparisonMetric = keyof typeof METRICS;

/** The figures of the map's summary sheet, which use no building page of the daily quota. */
export const FREE_METRICS: ComparisonMetric[] = ['RENT', 'PRICE', 'GROSS_YIELD'];
export const ALL_METRICS = Object.keys(METRICS) as ComparisonMetric[];

export interface ComparisonCell {
  value: number | null;
  isBest: boolean;
  isAreaLevel: boolean;
}

export interface ComparisonRow {
  metric: ComparisonMetric;
  format: MetricDefinition['format'];
  cells: ComparisonCell[];
}

/** Null is a building without the bedroom type. A row has a best value only if two of its values differ. */
export function createComparisonRow(metric: ComparisonMetric, apartments: (ComparedApartment | null)[]): ComparisonRow {
  const { getValue, format, selectBest, sources }: MetricDefinition = METRICS[metric];
  const values = apartments.map(apartment => apartment && getValue(apartment));
  const distinctValues = new Set(values.filter(value => value !== null));
  const bestValue = distinctValues.size > 1 ? selectBest(...distinctValues) : undefined;
  const cells = apartments.map((apartment, index) => ({
    value: values[index],
    isBest: values[index] === bestValue,
    isAreaLevel:
      apartment !== null && values[index] !== null && sources.some(source => isAreaLevel(apartment.figures, source)),
  }));
  return { metric, format, cells };
}

/** The smallest of the bedroom types that the most buildings have. */
export function selectCommonBedroom(rowsByBuilding: PriceFigures[][]): Bedroom {
  const counts = BEDROOMS.map(bedroom => rowsByBuilding.flat().filter(row => row.bedroom === bedroom).length);
  return BEDROOMS[counts.indexOf(Math.max(...counts))];
}
