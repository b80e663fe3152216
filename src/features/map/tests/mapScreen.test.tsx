import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { press } from '../../../../dev/jest/interactions';
import { createTestDevice, launchApp, setOnline } from '../../../../dev/jest/testDevice';
import { createBuilding, createEstimate, createSnapshot, createStatistics } from '../../../../dev/snapshot.fake';
import type { Snapshot } from '../../catalog';
import type { Settings } from '../../settings';
import { EMIRATE_CAMERAS } from '../domain/emirates';
import { MAX_ZOOM, STREET_ZOOM } from '../domain/viewport';
import { FIRST_TOWER, moveCamera, openMap } from './mapDriver';

/** Opens the map on "Test Tower 1", the only building. */
async function openMapAtTower(fields: Partial<Snapshot> = {}, settings?: Partial<Settings>) {
  const buildings = [createBuilding({ name: 'Test Tower 1', ...FIRST_TOWER })];
  const device = createTestDevice({ snapshot: createSnapshot({ buildings, ...fields }) });
  await openMap(device, settings);
  await moveCamera(device, FIRST_TOWER, 13);
  return device;
}

async function openSummary() {
  fireEvent.press(screen.getByTestId(/^map-(marker|dot)-way-1$/));
  return within(await screen.findByTestId('map-summary'));
}

/** Waits until the page has also requested its trend, which would otherwise settle after the test. */
async function findBuildingPage() {
  const page = await screen.findByTestId('building-screen');
  await waitFor(() => expect(screen.queryByTestId('trend-LOADING')).not.toBeOnTheScreen());
  return page;
}

describe('markers', () => {
  it('start as clusters over Dubai, with a count and a typical price', async () => {
    await openMap(createTestDevice());

    expect(screen.getByRole('button', { name: '30 buildings, typical 1BR rent AED 105,000 a year' })).toHaveTextContent(
      '~105K1BR30 buildings',
    );
  });

  it('replace a cluster when it is tapped', async () => {
    await openMap(createTestDevice());

    fireEvent.press(screen.getByTestId(/^map-cluster-/));

    await screen.findByTestId('map-base');
    expect(screen.getAllByTestId(/^map-marker-/).length).toBeGreaterThan(1);
  });

  it('name the unit type while any size is selected', async () => {
    await openMapAtTower();

    expect(screen.getByTestId('map-marker-way-1')).toHaveTextContent('120K1BR');
  });

  it('separate the price from the unit type in Arabic', async () => {
    await openMapAtTower({}, { language: 'ar' });

    expect(screen.getByTestId('map-marker-way-1')).toHaveTextContent('120 ألف· غرفة');
  });

  it('show the 2BR price when 2BR is selected', async () => {
    await openMapAtTower({}, { bedroom: 'BR2' });

    expect(screen.getByTestId('map-marker-way-1')).toHaveTextContent('170K');
  });

  it('show the buy price when Buy is selected', async () => {
    await openMapAtTower();

    await press(screen.getByRole('radio', { name: 'Buy' }));

    expect(screen.getByTestId('map-marker-way-1')).toHaveTextContent('1.50M1BR');
  });

  it('come with the sample badge on generated data', async () => {
    await openMapAtTower({ isSample: true });

    expect(within(screen.getByTestId('map-screen')).getByText('Sample prices')).toBeOnTheScreen();
  });

  it('load from the cache offline, with the data date', async () => {
    const device = createTestDevice();
    await launchApp(device);
    screen.unmount();
    setOnline(device, false);

    await openMap(device);

    const map = within(screen.getByTestId('map-screen'));
    expect(map.getByText('Offline · data to 31 Jul 2026')).toBeOnTheScreen();
    expect(map.getByTestId(/^map-cluster-/)).toHaveTextContent(/30 buildings/);
  });
});

describe('outlines', () => {
  it.each([
    [STREET_ZOOM - 0.5, 0],
    [STREET_ZOOM, 1],
  ])('at zoom %d make %d layers', async (zoom, expectedCount) => {
    const ring = [55.14, 25.07, 55.1402, 25.07, 55.14, 25.0702];
    const device = createTestDevice({ outlines: [{ id: 'way-1', heightM: 150, ring }] });
    await openMap(device);

    await moveCamera(device, FIRST_TOWER, zoom);

    expect(screen.queryAllByTestId('map-outlines')).toHaveLength(expectedCount);
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('are not needed for prices at street zoom', async () => {
    const device = await openMapAtTower();
    act(() => setOnline(device, false));

    await moveCamera(device, FIRST_TOWER, MAX_ZOOM);

    expect(screen.getByTestId('map-marker-way-1')).toHaveTextContent(/120K/);
  });
});

describe('the summary', () => {
  it("shows the selected size's rent, price and yield", async () => {
    await openMapAtTower({}, { bedroom: 'BR2' });

    const summary = await openSummary();

    expect(summary.getByText('Dubai Marina · 2BR')).toBeOnTheScreen();
    expect(summary.getByLabelText('Rent a year: AED 170K')).toBeOnTheScreen();
    expect(summary.getByLabelText('Buy: AED 2.40M')).toBeOnTheScreen();
    expect(summary.getByLabelText('Gross yield: 7.08%')).toBeOnTheScreen();
  });

  it('says that a figure is an area estimate', async () => {
    await openMapAtTower({ estimates: [createEstimate({ rentStatistics: createStatistics(120_000, 'AREA') })] });

    expect((await openSummary()).getByText('Dubai Marina · 1BR · Area estimate')).toBeOnTheScreen();
  });

  it('opens the building page', async () => {
    await openMapAtTower();

    fireEvent.press((await openSummary()).getByRole('button', { name: 'Open full page' }));

    expect(await findBuildingPage()).toHaveTextContent(/Test Tower 1/);
  });

  it('closes with its button', async () => {
    await openMapAtTower();

    fireEvent.press((await openSummary()).getByRole('button', { name: 'Close' }));

    expect(screen.queryByTestId('map-summary')).not.toBeOnTheScreen();
  });

  it.each([
    ['the emirate has no records', { estimates: [], sources: [] }, /no land-registry records for Dubai/],
    ['the building has no estimate', { estimates: [] }, /Too few recent sales and rent contracts/],
    ['the building has sales only', { estimates: [createEstimate({ rentAedYear: null })] }, /to estimate the rent/],
  ])('says why there is no price when %s', async (_name, fields, expectedReason) => {
    await openMapAtTower(fields);

    expect((await openSummary()).getByText(expectedReason)).toBeOnTheScreen();
  });

  it('says why there is no price for the selected size', async () => {
    await openMapAtTower({}, { bedroom: 'BR3' });

    expect((await openSummary()).getByText(/Too few recent 3BR rent contracts/)).toBeOnTheScreen();
  });

  it('shows a tenant the buy price of a building without a rent', async () => {
    await openMapAtTower({ estimates: [createEstimate({ rentAedYear: null })] });

    expect((await openSummary()).getByLabelText('Buy: AED 1.50M')).toBeOnTheScreen();
  });
});

describe('"Show on map"', () => {
  async function showOnMap() {
    fireEvent.press(within(await findBuildingPage()).getByRole('button', { name: 'Show on map' }));
    const summary = await screen.findByTestId('map-summary');
    await screen.findByTestId('map-base');
    return summary;
  }

  it('moves to the building and opens its summary', async () => {
    const device = createTestDevice();
    await launchApp(device);
    act(() => device.links.receiveUrl('burjlens://b/way-1'));

    expect(await showOnMap()).toHaveTextContent(/Test Tower 1/);
    expect(device.mapRenderer.camera.getState()).toEqual({
      center: { lat: expect.closeTo(FIRST_TOWER.lat, 2), lon: expect.closeTo(FIRST_TOWER.lon, 5) },
      zoom: STREET_ZOOM,
    });
  });

  it('moves to the same building a second time', async () => {
    const device = createTestDevice();
    await launchApp(device);
    act(() => device.links.receiveUrl('burjlens://b/way-1'));
    await showOnMap();
    await moveCamera(device, FIRST_TOWER, 9);
    fireEvent.press(screen.getByRole('button', { name: 'Open full page' }));

    await showOnMap();

    expect(device.mapRenderer.camera.getState().zoom).toBe(STREET_ZOOM);
  });
});

describe('emirate chips', () => {
  it('move the map and mark the emirate in view', async () => {
    const device = createTestDevice();
    await openMap(device);

    fireEvent.press(screen.getByRole('button', { name: 'Abu Dhabi' }));

    expect(device.mapRenderer.camera.getState()).toEqual(EMIRATE_CAMERAS.AUH);
    expect(screen.getByRole('button', { name: 'Abu Dhabi' })).toBeSelected();
  });

  it('return to the emirate after a pan', async () => {
    const device = createTestDevice();
    await openMap(device);
    await moveCamera(device, FIRST_TOWER, 13);

    fireEvent.press(screen.getByRole('button', { name: 'Dubai' }));

    expect(device.mapRenderer.camera.getState()).toEqual(EMIRATE_CAMERAS.DXB);
  });

  it('explain an emirate without prices', async () => {
    await openMap(createTestDevice());

    fireEvent.press(screen.getByRole('button', { name: 'Sharjah' }));

    expect(screen.getByText('No prices in Sharjah yet')).toBeOnTheScreen();
  });

  it('lead from an emirate without prices to one that has them', async () => {
    await openMap(createTestDevice());
    fireEvent.press(screen.getByRole('button', { name: 'Sharjah' }));

    fireEvent.press(screen.getByRole('button', { name: 'See prices in Dubai' }));

    expect(screen.getByRole('button', { name: 'Dubai' })).toBeSelected();
  });
});
