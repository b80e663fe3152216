import { act, screen } from '@testing-library/react-native';

import { press } from '../../../../dev/jest/interactions';
import { createTestDevice, launchApp, openTab } from '../../../../dev/jest/testDevice';
import { createBuilding, createEstimate, createSnapshot, createStatistics } from '../../../../dev/snapshot.fake';
import type { PriceFigures } from '../../catalog';
import { computeCosts } from '../../costs/domain/costs';
import { WATCHLIST_SERVICE } from '../application/services';
import { type ComparisonMetric, createComparisonRow, selectCommonBedroom } from '../domain/comparison';

describe('createComparisonRow', () => {
  function listCells(metric: ComparisonMetric, columns: (Partial<PriceFigures> | null)[]) {
    const costs = computeCosts({}, false);
    return createComparisonRow(
      metric,
      columns.map(fields => fields && { figures: createEstimate(fields), costs }),
    ).cells;
  }

  it.each([
    ['RENT', [true, false]],
    ['GROSS_YIELD', [false, true]],
  ] as const)('marks the best %s', (metric, expectedMarks) => {
    const cells = listCells(metric, [{ rentAedYear: 90_000 }, { rentAedYear: 100_000 }]);

    expect(cells.map(cell => cell.isBest)).toEqual(expectedMarks);
  });

  it('marks each building that shares the best value, and never a missing one', () => {
    const cells = listCells('PRICE', [{ buyAed: 900_000 }, null, { buyAed: 900_000 }, { buyAed: 950_000 }]);

    expect(cells.map(cell => cell.isBest)).toEqual([true, false, true, false]);
  });

  it.each([[[{}, {}]], [[{}, null]]])('marks nothing without two different values', columns => {
    expect(listCells('RENT', columns).map(cell => cell.isBest)).toEqual([false, false]);
  });

  it('flags a yield that uses an area-level estimate', () => {
    const cells = listCells('GROSS_YIELD', [{ buyStatistics: createStatistics(1_500_000, 'AREA') }, {}]);

    expect(cells.map(cell => cell.isAreaLevel)).toEqual([true, false]);
  });
});

it('starts on the bedroom type that the most buildings have', () => {
  const twoBedrooms = createEstimate({ bedroom: 'BR2' });

  expect(selectCommonBedroom([[createEstimate(), twoBedrooms], [twoBedrooms]])).toBe('BR2');
});

describe('the Compare screen', () => {
  // The large apartment has the higher gross yield and, after its service charge, the lower net yield.
  const estimates = [
    createEstimate({ buildingId: 'way-1', rentAedYear: 120_000, sizeSqft: 1300 }),
    createEstimate({ buildingId: 'way-2', rentAedYear: 115_000, sizeSqft: 700 }),
    createEstimate({ buildingId: 'way-2', bedroom: 'BR2', rentAedYear: 160_000 }),
  ];

  async function showComparison(plan: string, secondBuilding = createBuilding({ id: 'way-2', name: 'Small' })) {
    const buildings = [createBuilding({ name: 'Large' }), secondBuilding];
    const container = await launchApp(
      createTestDevice({ snapshot: createSnapshot({ buildings, estimates }), options: { plan } }),
    );
    for (const { id, name } of buildings) {
      await act(() => container.resolve(WATCHLIST_SERVICE).addBuilding(id, name));
    }
    await openTab('Watchlist');
    await press(await screen.findByTestId('compare-chip'));
    await screen.findByTestId('compare-screen');
  }

  it('marks the building that nets more on a paid plan', async () => {
    await showComparison('PRO');

    expect(screen.getByLabelText('Gross yield, Large: 8.00%, best')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net yield, Small: 5.78%, best')).toBeOnTheScreen();
  });

  it('shows only rent, price and gross yield on Free', async () => {
    await showComparison('FREE');

    expect(screen.getAllByTestId(/^comparison-row-/).map(row => row.props.testID)).toEqual([
      'comparison-row-RENT',
      'comparison-row-PRICE',
      'comparison-row-GROSS_YIELD',
    ]);
  });

  it('offers a plan for the other figures on Free', async () => {
    await showComparison('FREE');

    await press(screen.getByTestId('comparison-upgrade'));

    expect(await screen.findByText('Compare every figure side by side')).toBeOnTheScreen();
  });

  it('shows a dash for a building without the chosen bedroom type', async () => {
    await showComparison('FREE');

    await press(screen.getByRole('radio', { name: '2BR' }));

    expect(screen.getByLabelText('Rent a year · AED, Large: —')).toBeOnTheScreen();
  });

  it('gives no net yield in an emirate without fees, and says why', async () => {
    await showComparison('PRO', createBuilding({ id: 'way-2', name: 'Small', emirate: 'AUH' }));

    expect(screen.getByLabelText('Net yield, Small: —')).toBeOnTheScreen();
    expect(screen.getByText(/Costs need each emirate’s fees/)).toBeOnTheScreen();
  });
});
