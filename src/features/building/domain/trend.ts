import * as v from 'valibot';

import type { ApiSchemas } from '../../../shared/api';
import type { PriceFigures } from '../../catalog';

export type BuildingHistory = ApiSchemas['BuildingHistory'];
export type TrendMetric = ApiSchemas['HistoryMetric'];
type HistorySeries = ApiSchemas['HistorySeries'];

const seriesListSchema = v.array(
  v.object({
    metric: v.picklist(['RENT', 'PRICE_PER_SQFT']),
    bedroomCount: v.nullable(v.number()),
    aggregationLevel: v.picklist(['BUILDING', 'PROJECT', 'AREA']),
    points: v.array(v.object({ quarter: v.string(), valueAed: v.number(), sampleSize: v.number() })),
  }),
);

export const historySchema: v.GenericSchema<unknown, BuildingHistory> = v.object({
  building: seriesListSchema,
  area: seriesListSchema,
});

export const TREND_YEARS = [1, 3, 5] as const;

export type TrendYears = (typeof TREND_YEARS)[number];

// A period includes the same quarter of its first year, as far as the server's 20 quarters reach.
const QUARTER_COUNTS: Record<TrendYears, number> = { 1: 5, 3: 13, 5: 20 };
const BEDROOM_COUNTS = { STUDIO_1BR: 1, BR2: 2, BR3: 3 };

export interface Quarter {
  year: number;
  /** 1 to 4 */
  number: number;
}

/** One value for each quarter of the trend. Null is a quarter with an insufficient sample. */
export type TrendValues = (number | null)[];

export interface Trend {
  quarters: Quarter[];
  buildingValues: TrendValues;
  areaValues: TrendValues;
  /** True when the building's line is made of its whole project's records. */
  isProjectLevel: boolean;
}

export interface TrendPoint {
  quarterIndex: number;
  valueAed: number;
}

export interface TrendChange {
  first: TrendPoint;
  last: TrendPoint;
  /** Rounded to a whole number. */
  percent: number;
}

export interface TrendSelection {
  metric: TrendMetric;
  years: TrendYears;
  figures: Pick<PriceFigures, 'bedroom' | 'isStudio'>;
  /** The ISO date that falls in the last quarter. */
  asOf: string;
}

function listQuarters(asOf: string, quarterCount: number): Quarter[] {
  const [year, month] = asOf.split('-').map(Number);
  const firstOrdinal = year * 4 + Math.ceil(month / 3) - quarterCount;
  return Array.from({ length: quarterCount }, (_, index) => ({
    year: Math.floor((firstOrdinal + index) / 4),
    number: ((firstOrdinal + index) % 4) + 1,
  }));
}

export function createTrend(history: BuildingHistory, { metric, years, figures, asOf }: TrendSelection): Trend {
  const quarters = listQuarters(asOf, QUARTER_COUNTS[years]);
  const bedroomCount = figures.isStudio ? 0 : BEDROOM_COUNTS[figures.bedroom];
  const isSelected = (series: HistorySeries): boolean =>
    series.metric === metric && (metric !== 'RENT' || series.bedroomCount === bedroomCount);
  const listValues = (series: HistorySeries | undefined): TrendValues =>
    quarters.map(
      ({ year, number }) => series?.points.find(point => point.quarter === `${year}-Q${number}`)?.valueAed ?? null,
    );
  const buildingSeries = history.building.find(isSelected);
  return {
    quarters,
    buildingValues: listValues(buildingSeries),
    areaValues: listValues(history.area.find(isSelected)),
    isProjectLevel: buildingSeries?.aggregationLevel === 'PROJECT',
  };
}

/** Returns the runs of consecutive quarters that have a value. A line is never drawn across a gap. */
export function splitAtGaps(values: TrendValues): TrendPoint[][] {
  const segments: TrendPoint[][] = [];
  values.forEach((valueAed, quarterIndex) => {
    if (valueAed === null) {
      return;
    }
    if (quarterIndex === 0 || values[quarterIndex - 1] === null) {
      segments.push([]);
    }
    segments[segments.length - 1].push({ quarterIndex, valueAed });
  });
  return segments;
}

/** From the first quarter with a value to the last. Null with fewer than two values. */
export function computeChange(values: TrendValues): TrendChange | null {
  const points = splitAtGaps(values).flat();
  if (points.length < 2) {
    return null;
  }
  const [first, last] = [points[0], points[points.length - 1]];
  return { first, last, percent: Math.round((last.valueAed / first.valueAed - 1) * 100) };
}
