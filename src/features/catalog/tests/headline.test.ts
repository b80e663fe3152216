import { createEstimate } from '../../../../dev/snapshot.fake';
import { selectHeadlineFigures } from '../domain/headline';
import { sortByFigures } from '../domain/pricedBuilding';

describe('selectHeadlineFigures', () => {
  const oneBedroomWithoutRent = createEstimate({ rentAedYear: null });
  const twoBedroom = createEstimate({ bedroom: 'BR2' });
  const rows = [twoBedroom, oneBedroomWithoutRent];

  it('prefers 1BR for any size', () => {
    expect(selectHeadlineFigures(rows, { priceMode: 'BUY', bedroom: null })).toBe(oneBedroomWithoutRent);
  });

  it('skips a type without a figure in the price mode for any size', () => {
    expect(selectHeadlineFigures(rows, { priceMode: 'RENT', bedroom: null })).toBe(twoBedroom);
  });

  it('uses the selected type', () => {
    expect(selectHeadlineFigures(rows, { priceMode: 'BUY', bedroom: 'BR2' })).toBe(twoBedroom);
  });

  it('never substitutes another type for the selected one', () => {
    expect(selectHeadlineFigures(rows, { priceMode: 'BUY', bedroom: 'BR3' })).toBeNull();
  });
});

describe('sortByFigures', () => {
  const items = [
    { id: 'no figures', figures: null },
    { id: 'rent only', figures: createEstimate({ rentAedYear: 50_000, buyAed: null }) },
    { id: 'yield 5', figures: createEstimate({ rentAedYear: 60_000, buyAed: 1_200_000 }) },
    { id: 'yield 8', figures: createEstimate({ rentAedYear: 120_000, buyAed: 1_500_000 }) },
  ];

  it.each([
    ['BEST_YIELD', ['yield 8', 'yield 5', 'no figures', 'rent only']],
    ['LOWEST_RENT', ['rent only', 'yield 5', 'yield 8', 'no figures']],
    ['LOWEST_PRICE', ['yield 5', 'yield 8', 'no figures', 'rent only']],
  ] as const)('sorts by %s with missing values last', (sortOrder, expectedIds) => {
    expect(sortByFigures(items, sortOrder).map(item => item.id)).toEqual(expectedIds);
  });
});
