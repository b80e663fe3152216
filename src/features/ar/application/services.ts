import type { Container } from '../../../shared/di';
import { CAMERA_SERVICE, type CameraService, MOTION_SENSORS, type MotionSensors } from './ports';

export interface ArAdapters {
  camera: CameraService;
  motionSensors: MotionSensors;
}

export function registerArServices(container: Container, { camera, motionSensors }: ArAdapters): void {
  container.registerValue(CAMERA_SERVICE, camera);
  container.registerValue(MOTION_SENSORS, motionSensors);
}
