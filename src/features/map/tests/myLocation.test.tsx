import { fireEvent, screen } from '@testing-library/react-native';

import { FakeLocationService } from '../../../../dev/device.fake';
import { createTestDevice } from '../../../../dev/jest/testDevice';
import { locateUser, POSITION_TIMEOUT_MS } from '../application/locateUser';
import { EMIRATE_CAMERAS } from '../domain/emirates';
import { openMap } from './mapDriver';

const MARINA = { lat: 25.08, lon: 55.14, accuracyM: 5 };

describe('locateUser', () => {
  const { signal } = new AbortController();

  afterEach(() => jest.useRealTimers());

  it('asks for permission and returns the position', async () => {
    expect(await locateUser(new FakeLocationService('undetermined', MARINA), signal)).toEqual(MARINA);
  });

  it('accepts approximate location without asking for more', async () => {
    const locationService = new FakeLocationService('approximate', MARINA);
    locationService.promptAnswer = 'blocked';

    expect(await locateUser(locationService, signal)).toEqual(MARINA);
  });

  it.each(['undetermined', 'blocked'] as const)('reports a refusal that leaves the permission %s', async answer => {
    const locationService = new FakeLocationService('undetermined', MARINA);
    locationService.promptAnswer = answer;

    expect(await locateUser(locationService, signal)).toBe('PERMISSION_REFUSED');
  });

  it('reports that location services are off', async () => {
    expect(await locateUser(new FakeLocationService('granted', 'unavailable'), signal)).toBe('UNAVAILABLE');
  });

  it('stops watching after the first position', async () => {
    const locationService = new FakeLocationService('granted', MARINA);

    await locateUser(locationService, signal);

    expect(locationService.watcherCount).toBe(0);
  });

  it('times out when no position arrives', async () => {
    jest.useFakeTimers();
    const result = locateUser(new FakeLocationService('granted', 'pending'), signal);

    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(await result).toBe('UNAVAILABLE');
  });

  it('stops watching when aborted', async () => {
    jest.useFakeTimers();
    const locationService = new FakeLocationService('granted', 'pending');
    const controller = new AbortController();
    void locateUser(locationService, controller.signal);
    await jest.advanceTimersByTimeAsync(1);
    const watcherCountBefore = locationService.watcherCount;

    controller.abort();

    expect([watcherCountBefore, locationService.watcherCount]).toEqual([1, 0]);
  });
});

describe('the location button', () => {
  async function pressLocationButton(options: Record<string, string>) {
    const device = createTestDevice({ options: { cameraPermission: 'blocked', ...options } });
    await openMap(device);
    fireEvent.press(screen.getByRole('button', { name: 'Show my location' }));
    return device;
  }

  it('centres the map on the user and marks the position', async () => {
    const device = await pressLocationButton({ lat: '25.08', lon: '55.14' });

    expect(await screen.findByLabelText('Your location')).toBeOnTheScreen();
    await screen.findByTestId('map-base');
    expect(device.mapRenderer.camera.getState()).toEqual({ center: { lat: 25.08, lon: 55.14 }, zoom: 15 });
  });

  it('leaves the map where it is for a user outside the UAE', async () => {
    const device = await pressLocationButton({ lat: '51.507', lon: '-0.128' });

    expect(await screen.findByText(/You’re outside the UAE/)).toBeOnTheScreen();
    expect(device.mapRenderer.camera.getState()).toEqual(EMIRATE_CAMERAS.DXB);
  });

  it('offers system settings when permission is blocked', async () => {
    const device = await pressLocationButton({ locationPermission: 'blocked' });
    await screen.findByText('Allow location to see prices around you.');

    fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

    expect(device.links.settingsOpenCount).toBe(1);
  });
});
