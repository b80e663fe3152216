import { act, screen } from '@testing-library/react-native';

import type { FakeOptions } from '../../../../dev/fakeOptions';
import { createTestDevice, launchApp, type TestDevice } from '../../../../dev/jest/testDevice';
import { createBuilding, createEstimate, createSnapshot } from '../../../../dev/snapshot.fake';
import { createTower } from './fixtures';

export const DOWNTOWN = { lat: '25.196', lon: '55.2745' };

/** At heading 190° from the demo position, Lake Tower is 10° to the right and Rear Tower is behind Opera Tower. */
const TOWERS = [
  createTower('Opera Tower', 182, 300, 100),
  createTower('Lake Tower', 200, 420, 100),
  createTower('Rear Tower', 182, 800, 100),
];

export function createDowntownDevice(options: FakeOptions): TestDevice {
  const buildings = TOWERS.map(({ id, lat, lon, heightM }) => createBuilding({ id, name: id, lat, lon, heightM }));
  const estimates = [
    ...buildings.map(({ id }) => createEstimate({ buildingId: id })),
    createEstimate({ buildingId: 'Lake Tower', bedroom: 'BR2', rentAedYear: 175_000 }),
  ];
  return createTestDevice({ snapshot: createSnapshot({ buildings, estimates }), outlines: TOWERS, options });
}

export async function launchDowntown(options: FakeOptions = DOWNTOWN): Promise<TestDevice> {
  const device = createDowntownDevice(options);
  await launchApp(device);
  return device;
}

export async function launchWithLabels(options: FakeOptions = DOWNTOWN): Promise<TestDevice> {
  const device = await launchDowntown(options);
  await screen.findByTestId('ar-label-Lake Tower');
  return device;
}

export function listLabelNames(): string[] {
  return screen.queryAllByTestId(/^ar-label-/).map(label => label.props.accessibilityLabel.split(', ')[0]);
}

export async function setForeground(device: TestDevice, isForeground: boolean): Promise<void> {
  await act(async () => device.appLifecycle.setState({ isForeground }));
}
