import { act, screen } from '@testing-library/react-native';

import { openBuildingPage } from '../../../../dev/jest/buildingPage';
import { press } from '../../../../dev/jest/interactions';
import { createTestDevice, launchApp, setOnline, type TestDevice } from '../../../../dev/jest/testDevice';
import { createSeries } from './createSeries';

const HISTORY = {
  building: [createSeries({ '2024-Q1': 100_000, '2026-Q2': 120_000 })],
  area: [createSeries({ '2024-Q1': 100_000, '2024-Q2': 95_000 }, { aggregationLevel: 'AREA' })],
};

async function launchWithHistory(data: unknown = HISTORY): Promise<TestDevice> {
  const device = createTestDevice();
  device.api.addRoute('GET', '/buildings/way-1/history', () => ({ data }));
  await launchApp(device);
  return device;
}

it('describes both lines to a screen reader', async () => {
  await openBuildingPage(await launchWithHistory());

  expect(screen.getByTestId('trend-chart')).toHaveAccessibleName(
    'This building: from AED 100,000 in Q1 2024 to AED 120,000 in Q2 2026. ' +
      'Dubai Marina: from AED 100,000 in Q1 2024 to AED 95,000 in Q2 2024.',
  );
});

it('lists each quarter on request, with a dash for a gap', async () => {
  await openBuildingPage(await launchWithHistory());

  await press(screen.getByRole('button', { name: 'Show figures' }));

  expect(screen.getByLabelText('Q2 2024, —, 95,000')).toBeOnTheScreen();
});

it('says so when the period has too few records', async () => {
  await openBuildingPage(await launchWithHistory());

  await press(screen.getByRole('radio', { name: '1Y' }));

  expect(screen.getByText('Too few records for a trend')).toBeOnTheScreen();
});

it('shows history that was opened before, offline and after a restart', async () => {
  const device = await launchWithHistory();
  await openBuildingPage(device);
  screen.unmount();

  setOnline(device, false);
  await launchApp(device);
  await openBuildingPage(device);

  expect(screen.getByText('Up 20%')).toBeOnTheScreen();
});

it('asks for a connection, and loads when it returns', async () => {
  const device = await launchWithHistory();
  act(() => setOnline(device, false));
  await openBuildingPage(device);
  expect(screen.getByText('Connect to see the trend')).toBeOnTheScreen();

  await act(async () => setOnline(device, true));

  expect(await screen.findByText('Up 20%')).toBeOnTheScreen();
});

it('reports a reply that is not history', async () => {
  await openBuildingPage(await launchWithHistory('<html>Sign in to Wi-Fi</html>'));

  expect(screen.getByText('Couldn’t load the trend')).toBeOnTheScreen();
});
