import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { openBuildingPage } from '../../../../dev/jest/buildingPage';
import { press } from '../../../../dev/jest/interactions';
import { createTestDevice, launchApp, type TestDevice, waitForTabTransition } from '../../../../dev/jest/testDevice';
import {
  createArea,
  createBuilding,
  createEstimate,
  createSnapshot,
  createStatistics,
} from '../../../../dev/snapshot.fake';
import type { Snapshot } from '../../catalog';
import { SETTINGS_STORE } from '../../settings';

async function showPage(fields: Partial<Snapshot> = {}): Promise<TestDevice> {
  const device = createTestDevice({ snapshot: createSnapshot(fields) });
  await launchApp(device);
  await openBuildingPage(device);
  return device;
}

describe('figures', () => {
  it('shows a dash in each cell of a missing bedroom type', async () => {
    await showPage();

    expect(within(screen.getByTestId('price-row-BR3')).getAllByText('—')).toHaveLength(3);
  });

  it('gives the range, the basis and the sample size of the price', async () => {
    await showPage();

    expect(screen.getByLabelText('Likely range: AED 108,000 to AED 138,000')).toBeOnTheScreen();
    expect(screen.getByText('Based on this building')).toBeOnTheScreen();
    expect(screen.getByText('24 rent contracts')).toBeOnTheScreen();
  });

  it('marks an area-level estimate', async () => {
    await showPage({ estimates: [createEstimate({ rentStatistics: createStatistics(120_000, 'AREA') })] });

    expect(screen.getByTestId('headline-price')).toHaveTextContent('~AED 120,000');
    expect(screen.getByText(/what is typical in Dubai Marina/)).toBeOnTheScreen();
  });

  it('details the bedroom type of the pressed row', async () => {
    await showPage();

    await press(screen.getByTestId('price-row-BR2'));

    expect(screen.getByTestId('headline-price')).toHaveTextContent('AED 170,000');
    expect(screen.getByLabelText('Price per sq ft: AED 3,000')).toBeOnTheScreen();
  });

  it.each([
    ['BR2', 'price-row-BR2'],
    ['BR3', 'price-row-STUDIO_1BR'],
  ] as const)('with the bedroom setting %s selects %s', async (bedroom, expectedTestId) => {
    const device = createTestDevice();
    const container = await launchApp(device);
    await act(() => container.resolve(SETTINGS_STORE).update(settings => ({ ...settings, bedroom })));

    await openBuildingPage(device);

    expect(screen.getByTestId(expectedTestId)).toBeChecked();
  });

  it('explains a missing rent when only sales exist', async () => {
    await showPage({ estimates: [createEstimate({ rentAedYear: null })] });

    expect(screen.getByText(/Too few recent rent contracts/)).toBeOnTheScreen();
  });

  it.each([
    ['DXB', 'No prices for this building yet'],
    ['SHJ', 'No prices in Sharjah yet'],
  ] as const)('gives the reason for no prices in %s', async (emirate, expectedTitle) => {
    await showPage({ buildings: [createBuilding({ emirate })], estimates: [] });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

it('shows the title in the header once the page scrolls', async () => {
  await showPage();

  fireEvent.scroll(screen.getByTestId('building-scroll'), { nativeEvent: { contentOffset: { y: 200 } } });

  expect(within(screen.getByTestId('building-header')).getByText('Test Tower 1')).toBeOnTheScreen();
});

it('leads from an unknown id to Search', async () => {
  const device = createTestDevice();
  await launchApp(device);
  await act(async () => device.links.receiveUrl('burjlens://b/way-404'));

  await press(await screen.findByRole('button', { name: 'Search buildings' }));
  await waitForTabTransition();

  expect(screen.getByTestId('search-field')).toBeOnTheScreen();
});

describe('listings', () => {
  it('opens the portal that the user chooses', async () => {
    const device = await showPage({
      areas: [createArea({ portalAreaIds: { portalA: 'dubai/dubai-marina', portalB: '50' } })],
    });

    await press(screen.getByRole('button', { name: 'See live listings' }));
    await press(await screen.findByLabelText('Property Finder, All of Dubai Marina'));

    expect(device.links.openedUrls).toEqual(['https://www.propertyfinder.ae/en/search?l=50&c=2']);
  });

  it('disables the button when no portal has a page', async () => {
    await showPage();

    expect(screen.getByRole('button', { name: 'See live listings' })).toBeDisabled();
  });
});

describe('sharing', () => {
  it('shares the selected row and the link', async () => {
    const device = await showPage();

    await press(screen.getByRole('button', { name: 'Share' }));

    expect(device.links.sharedTexts[0].split('\n')).toEqual([
      'Test Tower 1, Dubai Marina',
      '1BR: rent AED 120,000, buy AED 1,500,000, gross yield 8.00%',
      'BurjLens estimate, data to 31 Jul 2026.',
      'https://api.burjlens.example/b/way-1',
    ]);
  });

  it('says that sample prices are not real', async () => {
    const device = await showPage({ isSample: true });

    await press(screen.getByRole('button', { name: 'Share' }));

    expect(device.links.sharedTexts[0]).toContain('Sample prices, not real ones.');
  });

  it('reports a share sheet that fails to open', async () => {
    const device = await showPage();
    device.links.shareText = () => Promise.reject(new Error('No share target'));

    await press(screen.getByRole('button', { name: 'Share' }));

    expect(screen.getByText('Couldn’t open sharing. Try again.')).toBeOnTheScreen();
  });
});
