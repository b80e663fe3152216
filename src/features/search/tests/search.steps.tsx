import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';

import { listRowNames, press, searchFor } from '../../../../dev/jest/interactions';
import { createTestDevice, launchApp } from '../../../../dev/jest/testDevice';
import { createBuilding, createEstimate, createSnapshot } from '../../../../dev/snapshot.fake';

defineFeature(loadFeature('./search.feature', { loadRelativePath: true }), test => {
  test('Acceptance check 9: best yield comes first, and a missing yield last', ({ given, when, then }) => {
    given('these buildings in Dubai Marina:', async (rows: { name: string; rent: string; price: string }[]) => {
      const buildings = rows.map(({ name }) => createBuilding({ id: name, name }));
      const estimates = rows.map(({ name, rent, price }) =>
        createEstimate({ buildingId: name, rentAedYear: Number(rent) || null, buyAed: Number(price) || null }),
      );
      await launchApp(createTestDevice({ snapshot: createSnapshot({ buildings, estimates }) }));
    });

    when(/^I search for "(.*)" and sort by "(.*)"$/, async (query: string, sortLabel: string) => {
      await searchFor(query);
      await press(await screen.findByTestId('sort-button'));
      await press(await screen.findByRole('radio', { name: sortLabel }));
    });

    then(/^the results are "(.*)"$/, (names: string) => {
      expect(listRowNames()).toEqual(names.split(', '));
    });
  });
});
