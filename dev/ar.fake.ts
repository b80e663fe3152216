import type { CameraPermission } from '../src/features/ar';
import { DEMO_INITIAL_POSE } from '../src/features/ar/domain/demo';
import { FakeCameraService } from './camera.fake';
import type { FakeOptions } from './fakeOptions';
import { FakeMotionSensors } from './motionSensors.fake';

function parseCameraPermission({ cameraPermission, lat }: FakeOptions): CameraPermission {
  const permission = cameraPermission ?? (lat ? 'granted' : 'undetermined');
  return permission === 'granted' || permission === 'undetermined' ? permission : 'blocked';
}

export function createArFakes(options: FakeOptions) {
  const motionSensors = new FakeMotionSensors({
    headingDeg: Number(options.heading ?? DEMO_INITIAL_POSE.headingDeg),
    pitchDeg: Number(options.pitch ?? DEMO_INITIAL_POSE.pitchDeg),
    headingAccuracyDeg: Number(options.compassAccuracy ?? 5),
    headingErrorDeg: Number(options.compassError ?? 0),
    hasCompass: options.compass !== 'none',
  });
  return { motionSensors, camera: new FakeCameraService(parseCameraPermission(options), motionSensors) };
}
