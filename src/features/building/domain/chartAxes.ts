import type { Quarter } from './trend';

const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];
const TARGET_INTERVAL_COUNT = 3;
// A smaller span would magnify noise into a steep line.
const MIN_SPAN_FRACTION = 0.15;
const MAX_LABELLED_QUARTER_COUNT = 5;

/** Returns two or more evenly spaced round values, lowest first, that enclose the positive `values`. */
export function computeValueTicks(values: number[]): number[] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, max * MIN_SPAN_FRACTION - (max - min)) / 2;
  const roughStep = (max - min + 2 * padding) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (STEP_MULTIPLIERS.find(multiplier => multiplier * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor((min - padding) / step);
  const lastIndex = Math.ceil((max + padding) / step);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}

export interface TimeTick {
  quarterIndex: number;
  /** True when the tick names a year, at its first quarter, and not one quarter. */
  isYear: boolean;
}

export function computeTimeTicks(quarters: Quarter[]): TimeTick[] {
  const isYear = quarters.length > MAX_LABELLED_QUARTER_COUNT;
  return quarters.flatMap((quarter, quarterIndex) =>
    (isYear ? quarter.number === 1 : quarterIndex % 2 === 0) ? [{ quarterIndex, isYear }] : [],
  );
}
