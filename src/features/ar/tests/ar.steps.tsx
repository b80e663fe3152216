import { act, screen, waitFor } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';

import { press } from '../../../../dev/jest/interactions';
import { openTab, type TestDevice } from '../../../../dev/jest/testDevice';
import { DOWNTOWN, launchDowntown, listLabelNames } from './arDriver';

const openArTab = () => openTab('AR');

async function expectText(text: string) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function expectLabels(names: string) {
  await waitFor(() => expect(listLabelNames()).toEqual(names.split(', ')));
}

defineFeature(loadFeature('./ar.feature', { loadRelativePath: true }), test => {
  let device: TestDevice;

  test('Acceptance check 6: a denied camera links to system settings', ({ given, when, then }) => {
    given('camera permission is denied', async () => {
      device = await launchDowntown({ cameraPermission: 'blocked' });
    });
    when('I open the AR tab', openArTab);
    then(/^I see "(.*)"$/, expectText);
    when(/^I press "(.*)"$/, (name: string) => press(screen.getByRole('button', { name })));
    then('system settings open', () => {
      expect(device.links.settingsOpenCount).toBe(1);
    });
  });

  test('Acceptance check 7: demo mode works outside the UAE', ({ given, when, then, and }) => {
    given('I am in London and demo mode is off', async () => {
      await launchDowntown({ lat: '51.507', lon: '-0.128' });
    });
    when('I open the AR tab', openArTab);
    then(/^I see "(.*)"$/, expectText);
    when('I turn demo mode on in Profile', async () => {
      await openTab('Profile');
      await press(await screen.findByRole('switch', { name: 'Demo mode' }));
    });
    and('I open the AR tab', openArTab);
    then(/^I see labels for "(.*)"$/, expectLabels);
  });

  test('Acceptance check 8: labels wait for a calibrated compass', ({ given, when, then, and }) => {
    given(/^I am in Downtown with a compass accuracy of (\d+) degrees$/, async (compassAccuracy: string) => {
      device = await launchDowntown({ ...DOWNTOWN, compassAccuracy });
    });
    when('I open the AR tab', openArTab);
    then(/^I see "(.*)"$/, expectText);
    and('I see no labels', () => {
      expect(listLabelNames()).toEqual([]);
    });
    when(/^the compass accuracy improves to (\d+) degrees$/, (accuracyDeg: string) => {
      act(() => device.motionSensors.emitSample({ headingAccuracyDeg: Number(accuracyDeg) }));
    });
    then(/^I see labels for "(.*)"$/, expectLabels);
  });
});
