import fc from 'fast-check';

import { computeValueTicks } from '../domain/chartAxes';
import { computeChange, createTrend, splitAtGaps, type TrendSelection } from '../domain/trend';
import { createSeries } from './createSeries';

const SELECTION: TrendSelection = {
  metric: 'RENT',
  years: 1,
  figures: { bedroom: 'STUDIO_1BR', isStudio: false },
  asOf: '2026-07-31',
};

describe('createTrend', () => {
  it.each([
    [1, { year: 2025, number: 3 }],
    [3, { year: 2023, number: 3 }],
    [5, { year: 2021, number: 4 }],
  ] as const)("over %d years runs from %o to the data date's quarter", (years, expectedFirstQuarter) => {
    const { quarters } = createTrend({ building: [], area: [] }, { ...SELECTION, years });

    expect([quarters[0], quarters.at(-1)]).toEqual([expectedFirstQuarter, { year: 2026, number: 3 }]);
  });

  it('leaves a quarter without a point empty', () => {
    const building = [createSeries({ '2024-Q1': 70_000, '2025-Q3': 80_000, '2026-Q2': 90_000 })];

    expect(createTrend({ building, area: [] }, SELECTION).buildingValues).toEqual([80_000, null, null, 90_000, null]);
  });

  it("uses studio rents for a studio's row", () => {
    const area = [createSeries({ '2026-Q3': 90_000 }), createSeries({ '2026-Q3': 55_000 }, { bedroomCount: 0 })];
    const figures = { bedroom: 'STUDIO_1BR', isStudio: true } as const;

    expect(createTrend({ building: [], area }, { ...SELECTION, figures }).areaValues.at(-1)).toBe(55_000);
  });
});

it('draws no line across a gap', () => {
  const segments = splitAtGaps([null, 1, 2, null, 4]);

  expect(segments.map(segment => segment.map(point => point.quarterIndex))).toEqual([[1, 2], [4]]);
});

it('measures the change between the first and last values', () => {
  expect(computeChange([null, 100, 300, 88, null])?.percent).toBe(-12);
});

it('gives no change for a single value', () => {
  expect(computeChange([null, 100])).toBeNull();
});

it('encloses any values in two to five non-negative ticks', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 100, max: 5_000_000 }), { minLength: 1 }), values => {
      const ticks = computeValueTicks(values);

      expect([2, 3, 4, 5]).toContain(ticks.length);
      expect(ticks[0]).toBeGreaterThanOrEqual(0);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
    }),
    { seed: 1 },
  );
});
