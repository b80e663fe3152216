import { screen, within } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';

import { listRowNames, press, searchFor } from '../../../dev/jest/interactions';
import { createTestDevice, launchApp, openTab, setOnline } from '../../../dev/jest/testDevice';

const OFFLINE_NOTICE = 'Offline · data to 31 Jul 2026';

defineFeature(loadFeature('./offline.feature', { loadRelativePath: true }), test => {
  test('Acceptance check 11: the app works from its cache in airplane mode', ({ given, when, then, and }) => {
    const device = createTestDevice();

    given('the app has synced once, with data to 31 July 2026', async () => {
      device.clock.setTime('2026-08-01T08:00:00Z');
      await launchApp(device);
      screen.unmount();
    });

    when('I start it two days later in airplane mode', async () => {
      device.clock.setTime('2026-08-03T08:00:00Z');
      setOnline(device, false);
      await launchApp(device);
    });

    then('the Map shows prices and the data date', async () => {
      await openTab('Map');
      const map = within(await screen.findByTestId('map-screen'));
      expect(await map.findAllByTestId(/^map-(marker|cluster)-/)).not.toHaveLength(0);
      expect(map.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    });

    and('Search shows results and the data date', async () => {
      await searchFor('tower 1');
      expect(listRowNames()).toEqual(['Test Tower 1']);
      expect(within(screen.getByTestId('search-screen')).getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    });

    and('a building page shows its figures and the data date', async () => {
      await press(screen.getByTestId('building-row-way-1'));
      const page = within(await screen.findByTestId('building-screen'));
      expect(await page.findByText('AED 120,000')).toBeOnTheScreen();
      expect(page.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    });
  });
});
