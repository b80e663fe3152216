import type { ApiSchemas } from '../../../shared/api';

type HistorySeries = ApiSchemas['HistorySeries'];

/** By default, a building's own 1BR rents. */
export function createSeries(
  valuesByQuarter: Record<string, number>,
  fields: Partial<HistorySeries> = {},
): HistorySeries {
  const points = Object.entries(valuesByQuarter).map(([quarter, valueAed]) => ({ quarter, valueAed, sampleSize: 5 }));
  return { metric: 'RENT', bedroomCount: 1, aggregationLevel: 'BUILDING', points, ...fields };
}
