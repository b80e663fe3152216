import { createEstimate, createStatistics } from '../../../../dev/snapshot.fake';
import { formatFigure } from '../domain/figureFormat';

const AREA_LEVEL_RENT = createEstimate({ rentStatistics: createStatistics(120_000, 'AREA') });

function formatAmount(amountAed: number | null): string {
  return amountAed === null ? '—' : String(amountAed);
}

it('marks an area-level amount', () => {
  expect(formatFigure(AREA_LEVEL_RENT, 'RENT', formatAmount)).toBe('~120000');
});

it("does not mark a building's own price when only its rent is area-level", () => {
  expect(formatFigure(AREA_LEVEL_RENT, 'BUY', formatAmount)).toBe('1500000');
});

it.each([
  ['amount', { ...AREA_LEVEL_RENT, rentAedYear: null }],
  ['row', null],
])('does not mark a missing %s', (_name, figures) => {
  expect(formatFigure(figures, 'RENT', formatAmount)).toBe('—');
});
