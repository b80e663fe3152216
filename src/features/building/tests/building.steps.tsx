import { screen, within } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';

import { openBuildingPage } from '../../../../dev/jest/buildingPage';
import { createTestDevice, launchApp, type TestDevice } from '../../../../dev/jest/testDevice';
import { createEstimate, createSnapshot } from '../../../../dev/snapshot.fake';

defineFeature(loadFeature('./building.feature', { loadRelativePath: true }), test => {
  test('Acceptance check 5: the page shows the gross yield', ({ given, when, then }) => {
    let device: TestDevice;

    given(/^a building whose 1BR rents for (\d+) and sells for (\d+)$/, async (rent: string, price: string) => {
      const estimates = [createEstimate({ rentAedYear: Number(rent), buyAed: Number(price) })];
      device = createTestDevice({ snapshot: createSnapshot({ estimates }) });
      await launchApp(device);
    });
    when('I open its page', () => openBuildingPage(device));
    then(
      /^the 1BR row shows "(.+)", "(.+)" and a yield of "(.+)"$/,
      (rent: string, price: string, grossYield: string) => {
        const row = within(screen.getByTestId('price-row-STUDIO_1BR'));
        for (const text of [rent, price, grossYield]) {
          expect(row.getByText(text)).toBeOnTheScreen();
        }
      },
    );
  });
});
