import { createActor } from 'xstate';

import { createArFakes } from '../../../../dev/ar.fake';
import { createDeviceFakes } from '../../../../dev/device.fake';
import type { FakeOptions } from '../../../../dev/fakeOptions';
import { arMachine, selectStatus } from '../application/arMachine';
import { findDestination } from './fixtures';

const DOWNTOWN = { lat: '25.196', lon: '55.2745' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const advanceTime = (durationMs = 50) => jest.advanceTimersByTimeAsync(durationMs);

async function startMachine(options: FakeOptions) {
  const { camera, motionSensors: sensors } = createArFakes(options);
  const { locationService: location, crashReporter } = createDeviceFakes(options);
  const actor = createActor(arMachine, { input: { camera, sensors, location, crashReporter } }).start();
  async function sendEvent(type: 'START_CAMERA' | 'START_DEMO' | 'SUSPEND' | 'REQUEST_PERMISSIONS') {
    actor.send({ type });
    await advanceTime();
  }
  await sendEvent('START_CAMERA');
  return {
    actor,
    camera,
    sensors,
    location,
    crashReporter,
    sendEvent,
    getStatus: () => selectStatus(actor.getSnapshot()),
  };
}

it.each([
  ['permissionExplanation', {}],
  ['cameraBlocked', { ...DOWNTOWN, cameraPermission: 'blocked' }],
  ['locationBlocked', { ...DOWNTOWN, locationPermission: 'blocked' }],
  ['locating', { ...DOWNTOWN, position: 'pending' }],
  ['locationUnavailable', { ...DOWNTOWN, position: 'unavailable' }],
  ['approximateLocation', { ...DOWNTOWN, positionAccuracy: '2000' }],
  ['approximateLocation', { ...DOWNTOWN, locationPermission: 'approximate' }],
  ['outsideUae', { lat: '51.5', lon: '0', positionAccuracy: '2000' }],
  ['noCompass', { ...DOWNTOWN, compass: 'none' }],
  ['calibrating', { ...DOWNTOWN, compassAccuracy: '26' }],
  ['live', { ...DOWNTOWN, compassAccuracy: '25' }],
])('reaches %s from %j', async (expectedStatus, options) => {
  expect((await startMachine(options)).getStatus()).toBe(expectedStatus);
});

describe('permissions', () => {
  it('are not requested before the user continues', async () => {
    const { camera, location } = await startMachine({});

    expect([camera.permission, location.permission]).toEqual(['undetermined', 'undetermined']);
  });

  it("are still requested when Android's dialog suspends the app", async () => {
    const { actor, sendEvent, getStatus } = await startMachine({});

    actor.send({ type: 'REQUEST_PERMISSIONS' });
    await sendEvent('SUSPEND');

    expect(getStatus()).toBe('live');
  });

  it('count as blocked when Android reports a refusal as undetermined', async () => {
    const { location, sendEvent, getStatus } = await startMachine({});
    location.promptAnswer = 'undetermined';

    await sendEvent('REQUEST_PERMISSIONS');

    expect(getStatus()).toBe('locationBlocked');
  });

  it('can be upgraded from approximate to precise', async () => {
    const { sendEvent, getStatus } = await startMachine({ ...DOWNTOWN, locationPermission: 'approximate' });

    await sendEvent('REQUEST_PERMISSIONS');

    expect(getStatus()).toBe('live');
  });

  it('report a request that fails', async () => {
    const { camera, crashReporter, sendEvent } = await startMachine({});
    const error = new Error('No activity is attached');
    jest.spyOn(camera, 'requestPermission').mockRejectedValue(error);

    await sendEvent('REQUEST_PERMISSIONS');

    expect(crashReporter.errors).toEqual([error]);
  });
});

describe('the compass', () => {
  it('does not flap while its accuracy hovers at the limit', async () => {
    const { sensors, getStatus } = await startMachine({ ...DOWNTOWN, compassAccuracy: '26' });
    const statuses = new Set();

    for (const headingAccuracyDeg of [24, 26, 24, 26, 24, 26]) {
      sensors.emitSample({ headingAccuracyDeg });
      await advanceTime(2000);
      statuses.add(getStatus());
    }

    expect([...statuses]).toEqual(['calibrating']);
  });

  it('goes live once its accuracy has stayed just within the limit', async () => {
    const { sensors, getStatus } = await startMachine({ ...DOWNTOWN, compassAccuracy: '40' });

    sensors.emitSample({ headingAccuracyDeg: 24 });
    await advanceTime(3000);

    expect(getStatus()).toBe('live');
  });
});

describe('the position', () => {
  it.each([
    [4000, 'live'],
    [6000, 'locationUnavailable'],
  ])('that is lost for %d ms gives %s', async (durationMs, expectedStatus) => {
    const { location, getStatus } = await startMachine(DOWNTOWN);

    location.setPosition('unavailable');
    await advanceTime(durationMs);

    expect(getStatus()).toBe(expectedStatus);
  });

  it('that returns after an outage keeps the view live', async () => {
    const { location, getStatus } = await startMachine(DOWNTOWN);

    location.setPosition('unavailable');
    location.setPosition({ ...findDestination(0, 0), accuracyM: 5 });
    await advanceTime(6000);

    expect(getStatus()).toBe('live');
  });

  it.each([
    [3, 0],
    [20, 20],
  ])('that moves %d m moves the observer %d m', async (distanceM, expectedDistanceM) => {
    const { actor, location } = await startMachine(DOWNTOWN);

    location.setPosition({ ...findDestination(0, distanceM), accuracyM: 5 });

    expect(actor.getSnapshot().context.observer?.lat).toBeCloseTo(findDestination(0, expectedDistanceM).lat, 7);
  });
});
