import { act, screen } from '@testing-library/react-native';

import { launchApp, openTab, type TestDevice } from '../../../../dev/jest/testDevice';
import type { Coordinate } from '../../../shared/geo';
import { type Settings, SETTINGS_STORE } from '../../settings';

/** The position of "Test Tower 1" in the default snapshot. */
export const FIRST_TOWER: Coordinate = { lat: 25.07, lon: 55.14 };

export async function openMap(device: TestDevice, settings: Partial<Settings> = {}): Promise<void> {
  const settingsStore = (await launchApp(device)).resolve(SETTINGS_STORE);
  await act(() => settingsStore.update(current => ({ ...current, ...settings })));
  await openTab('Map');
  await screen.findByTestId('map-screen');
}

export async function moveCamera(device: TestDevice, center: Coordinate, zoom: number): Promise<void> {
  act(() => device.mapRenderer.moveCamera({ center, zoom }));
  await screen.findByTestId('map-base');
}
