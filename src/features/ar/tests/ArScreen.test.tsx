import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { press } from '../../../../dev/jest/interactions';
import { launchApp, openTab } from '../../../../dev/jest/testDevice';
import {
  createDowntownDevice,
  DOWNTOWN,
  launchDowntown,
  launchWithLabels,
  listLabelNames,
  setForeground,
} from './arDriver';

const TRANSITION_MS = 100;

/** Waits inside act() for the sheet or the tab that the button opens. */
async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => new Promise(resolve => setTimeout(resolve, TRANSITION_MS)));
}

const queryCamera = () => screen.queryByTestId('camera-preview', { includeHiddenElements: true });

describe('a label', () => {
  it('tells a screen reader the name, the price and the distance', async () => {
    await launchWithLabels();

    expect(screen.getByTestId('ar-label-Lake Tower')).toHaveAccessibleName(
      'Lake Tower, 1BR, rent AED 120,000 a year, 420 m',
    );
  });

  it('follows the rent/buy setting', async () => {
    await launchWithLabels();

    await press(screen.getByRole('radio', { name: 'Buy' }));

    expect(screen.getByTestId('ar-label-Lake Tower')).toHaveTextContent(/AED 1\.50M/);
  });

  it('is shown only for towers with a price for the chosen size', async () => {
    await launchWithLabels();

    await pressButton('Bedrooms: Any size');
    fireEvent.press(await screen.findByRole('radio', { name: '2BR' }));

    await waitFor(() => expect(listLabelNames()).toEqual(['Lake Tower']));
  });

  it('is shown for an occluded tower on request', async () => {
    await launchWithLabels();

    await pressButton('1 more behind');

    expect(await screen.findByTestId('ar-label-Rear Tower')).toHaveAccessibleName(/Behind other buildings$/);
  });

  it('is shown when the outline tiles cannot be loaded', async () => {
    const device = createDowntownDevice(DOWNTOWN);
    device.api.addRoute('GET', '/outlines/.*', () => ({ status: 403 }));

    await launchApp(device);

    await waitFor(() => expect(listLabelNames()).toEqual(['Opera Tower', 'Lake Tower']));
  });

  it('is shown when the outline tiles never arrive', async () => {
    const device = createDowntownDevice(DOWNTOWN);
    device.api.addRoute('GET', '/outlines/.*', () => new Promise(() => {}));

    await launchApp(device);

    await waitFor(() => expect(listLabelNames()).toEqual(['Opera Tower', 'Lake Tower']));
  });
});

it('lists the visible buildings in view before the occluded ones', async () => {
  await launchWithLabels();

  await pressButton('Buildings in view');

  const rows = await screen.findAllByTestId(/^building-row-/);
  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^Opera Tower, 300\u00a0m away/),
    expect.stringMatching(/^Lake Tower, 420\u00a0m away/),
    expect.stringMatching(/^Rear Tower, 800\u00a0m away/),
  ]);
});

it('hides the labels on a magnetic mount, whatever accuracy is reported', async () => {
  const { motionSensors } = await launchWithLabels();

  act(() => motionSensors.emitSample({ fieldMicrotesla: 180, headingAccuracyDeg: 5 }));

  expect(screen.getByText('Calibrate compass (move phone in a figure 8)')).toBeOnTheScreen();
  expect(listLabelNames()).toEqual([]);
});

describe('with a position accuracy of 2,000 m', () => {
  it('asks for precise location and shows no labels', async () => {
    await launchDowntown({ ...DOWNTOWN, positionAccuracy: '2000' });

    expect(await screen.findByRole('button', { name: 'Use precise location' })).toBeOnTheScreen();
    expect(listLabelNames()).toEqual([]);
  });

  it('opens the map', async () => {
    await launchDowntown({ ...DOWNTOWN, positionAccuracy: '2000' });

    await pressButton('Open Map');

    expect(await screen.findByRole('button', { name: 'Abu Dhabi' })).toBeOnTheScreen();
  });
});

it('rechecks the permissions on the return from system settings', async () => {
  const device = await launchDowntown({ ...DOWNTOWN, cameraPermission: 'blocked' });
  await pressButton('Open Settings');

  await setForeground(device, false);
  device.camera.permission = 'granted';
  await setForeground(device, true);

  expect(await screen.findByTestId('ar-label-Lake Tower')).toBeOnTheScreen();
});

it('runs demo mode without any permission', async () => {
  const device = await launchDowntown({});

  await pressButton('Try Demo mode');

  expect(await screen.findByTestId('ar-label-Lake Tower')).toBeOnTheScreen();
  expect([device.camera.permission, device.locationService.permission]).toEqual(['undetermined', 'undetermined']);
});

describe.each([
  ['the live view', DOWNTOWN],
  ['demo mode', { demoMode: 'true' }],
])('%s stops the camera, location and sensors', (_mode, options) => {
  it('when the tab loses focus', async () => {
    const { locationService, motionSensors } = await launchWithLabels(options);

    await openTab('Search');

    await screen.findByTestId('search-field');
    expect([queryCamera(), locationService.watcherCount, motionSensors.watcherCount]).toEqual([null, 0, 0]);
  });

  it('when the app goes to the background', async () => {
    const device = await launchWithLabels(options);

    await setForeground(device, false);

    expect([queryCamera(), device.locationService.watcherCount, device.motionSensors.watcherCount]).toEqual([
      null,
      0,
      0,
    ]);
  });
});
