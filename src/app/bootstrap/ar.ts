import type { ArAdapters } from '../../features/ar';
import { createCameraService } from '../../features/ar/infrastructure/cameraService';
import { createMotionSensors } from '../../features/ar/infrastructure/motionSensors';

export function createArAdapters(): ArAdapters {
  return { camera: createCameraService(), motionSensors: createMotionSensors() };
}
