import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { listRowNames, press, searchFor } from '../../../../dev/jest/interactions';
import { createTestDevice, launchApp, openTab } from '../../../../dev/jest/testDevice';
import {
  createArea,
  createBuilding,
  createEstimate,
  createSnapshot,
  createStatistics,
} from '../../../../dev/snapshot.fake';

const SNAPSHOT = createSnapshot({
  areas: [createArea(), createArea({ id: 'reem', name: 'Al Reem Island', emirate: 'AUH' })],
  buildings: [
    createBuilding({ id: 'way-1', name: 'Princess Tower' }),
    createBuilding({ id: 'way-2', name: 'Sulafa Tower' }),
    createBuilding({ id: 'way-3', name: 'Sky Tower', areaId: 'reem', emirate: 'AUH' }),
  ],
  estimates: [
    createEstimate({ buildingId: 'way-1', rentAedYear: 120_000 }),
    createEstimate({ buildingId: 'way-1', bedroom: 'BR2', rentAedYear: 150_000, buyAed: 2_175_000 }),
    createEstimate({ buildingId: 'way-2', rentAedYear: 80_000, rentStatistics: createStatistics(80_000, 'AREA') }),
  ],
  areaEstimates: [{ ...createEstimate({ rentAedYear: 95_000 }), areaId: 'dubai-marina' }],
});

async function launchAndSearch(query: string, snapshot = SNAPSHOT) {
  const device = createTestDevice({ snapshot });
  await launchApp(device);
  await searchFor(query);
  return device;
}

async function chooseOption(triggerTestId: string, label: string) {
  await press(screen.getByTestId(triggerTestId));
  await press(await screen.findByRole('radio', { name: label }));
}

async function enterBudget(text: string) {
  await press(screen.getByTestId('budget-chip'));
  fireEvent.changeText(await screen.findByLabelText('Highest rent a year (AED)'), text);
  await press(screen.getByRole('button', { name: 'Show buildings' }));
}

describe('the Search screen', () => {
  it('waits for a second character', async () => {
    await launchAndSearch('p');

    expect(screen.getByText('Type at least 2 characters')).toBeOnTheScreen();
  });

  it('says when no buildings match', async () => {
    await launchAndSearch('zzzz');

    expect(screen.getByText('No buildings match')).toBeOnTheScreen();
  });

  it("shows a matching area's typical figures", async () => {
    await launchAndSearch('marina');

    expect(within(screen.getByTestId('area-card-dubai-marina')).getByText('AED 95K')).toBeOnTheScreen();
  });

  it('marks an area-level figure', async () => {
    await launchAndSearch('sulafa');

    expect(screen.getByText('~AED 80K')).toBeOnTheScreen();
  });

  it('follows the rent/buy and bedroom settings', async () => {
    await launchAndSearch('princess');

    await press(screen.getByRole('radio', { name: 'Buy' }));
    await chooseOption('bedroom-chip', '2BR');

    expect(screen.getByText('AED 2.18M')).toBeOnTheScreen();
  });

  it('filters by emirate', async () => {
    await launchAndSearch('tower');

    await chooseOption('emirate-chip', 'Abu Dhabi');

    expect(listRowNames()).toEqual(['Sky Tower']);
  });

  it('keeps only the priced buildings within a typed budget', async () => {
    await launchAndSearch('tower');

    await enterBudget('80,000');

    expect(listRowNames()).toEqual(['Sulafa Tower']);
  });

  it('explains a budget that is not an amount', async () => {
    await launchAndSearch('tower');

    await enterBudget('cheap');

    expect(screen.getByText('Enter an amount, such as 150,000.')).toBeOnTheScreen();
  });

  it('does not apply a rent budget to buy prices', async () => {
    await launchAndSearch('tower');
    await enterBudget('80000');

    await press(screen.getByRole('radio', { name: 'Buy' }));

    expect(listRowNames()).toHaveLength(3);
  });

  it('offers to clear filters that hide every match', async () => {
    await launchAndSearch('princess');
    await enterBudget('1000');

    await press(screen.getByRole('button', { name: 'Clear filters' }));

    expect(listRowNames()).toEqual(['Princess Tower']);
  });

  it('lists the buildings of a popular area', async () => {
    await launchAndSearch('');

    await press(screen.getByRole('button', { name: /^Al Reem Island/ }));

    expect(listRowNames()).toEqual(['Sky Tower']);
  });

  it('remembers a submitted search after a restart', async () => {
    const device = await launchAndSearch('princess');
    await act(async () => fireEvent(screen.getByTestId('search-field'), 'submitEditing'));
    screen.unmount();

    await launchApp(device);
    await openTab('Search');

    expect(await screen.findByRole('button', { name: 'princess' })).toBeOnTheScreen();
  });

  it('marks generated prices', async () => {
    await launchAndSearch('princess', { ...SNAPSHOT, isSample: true });

    expect(screen.getByText('Sample prices')).toBeOnTheScreen();
  });
});
