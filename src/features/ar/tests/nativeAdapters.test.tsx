import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { FakeCrashReporter } from '../../../../dev/device.fake';
import { CRASH_REPORTER } from '../../../shared/device';
import { Container, ContainerContext } from '../../../shared/di';
import NativeCameraGeometry from '../../../specs/NativeCameraGeometry';
import { createCameraService } from '../infrastructure/cameraService';
import { createMotionSensors } from '../infrastructure/motionSensors';

jest.mock('../../../specs/NativeCameraGeometry', () => ({ getLensGeometry: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({ Camera: 'Camera', useCameraDevice: () => ({ id: 'back-wide' }) }));

// The library's own patched JavaScript runs, above mocks of its native modules.
jest.mock('react-native-sensors', () => {
  const methodNames = ['setUpdateInterval', 'startUpdates', 'stopUpdates', 'addListener', 'removeListeners'];
  for (const moduleName of ['RNSensorsOrientation', 'RNSensorsMagnetometer']) {
    jest.requireActual('react-native').NativeModules[moduleName] = {
      ...Object.fromEntries(methodNames.map(name => [name, jest.fn()])),
      isAvailable: async () => true,
    };
  }
  return jest.requireActual('react-native-sensors');
});

afterEach(() => jest.clearAllMocks());

describe('the Android sensors', () => {
  const { RNSensorsOrientation, RNSensorsMagnetometer } = NativeModules;
  const waitForAvailability = () => new Promise(resolve => setImmediate(resolve));

  function watchSensors(onSample = jest.fn()) {
    jest.replaceProperty(Platform, 'OS', 'android');
    return createMotionSensors().watchOrientation(onSample, jest.fn());
  }

  it("add the magnetometer's field to each sample", async () => {
    const onSample = jest.fn();
    const unsubscribe = watchSensors(onSample);
    await waitForAvailability();

    DeviceEventEmitter.emit('RNSensorsMagnetometer', { x: 0, y: 108, z: -144 });
    DeviceEventEmitter.emit('RNSensorsOrientation', { qx: 0.5, qy: -0.5, qz: -0.5, qw: 0.5, timestamp: 1 });
    unsubscribe();

    expect(onSample).toHaveBeenCalledWith(expect.objectContaining({ fieldMicrotesla: 180 }));
  });

  it('stop once, with the last subscription', async () => {
    const subscriptions = [watchSensors(), watchSensors()];
    await waitForAvailability();

    subscriptions.forEach(unsubscribe => unsubscribe());

    expect(RNSensorsOrientation.stopUpdates).toHaveBeenCalledTimes(1);
    expect(RNSensorsMagnetometer.stopUpdates).toHaveBeenCalledTimes(1);
  });

  it('do not start for a subscriber that has left', async () => {
    watchSensors()();
    await waitForAvailability();

    expect(RNSensorsOrientation.startUpdates).not.toHaveBeenCalled();
  });
});

describe('the camera preview', () => {
  async function startPreview() {
    const { Preview } = createCameraService();
    const crashReporter = new FakeCrashReporter();
    const container = new Container();
    container.registerValue(CRASH_REPORTER, crashReporter);
    const onFieldOfViewChange = jest.fn();
    render(
      <ContainerContext value={container}>
        <Preview onFieldOfViewChange={onFieldOfViewChange} />
      </ContainerContext>,
    );
    await act(async () => screen.root.props.onStarted());
    return { crashReporter, onFieldOfViewChange };
  }

  it("reports the lens's field of view once it has started", async () => {
    jest.mocked(NativeCameraGeometry.getLensGeometry).mockResolvedValue({ fieldOfViewDeg: 71 });

    expect((await startPreview()).onFieldOfViewChange).toHaveBeenCalledWith(71);
  });

  it('reports a lens that cannot be read', async () => {
    const error = new Error('No camera has cameraId back-wide');
    jest.mocked(NativeCameraGeometry.getLensGeometry).mockRejectedValue(error);

    expect((await startPreview()).crashReporter.errors).toEqual([error]);
  });
});
