import type { ComponentType } from 'react';

import { createToken, type Unsubscribe } from '../../../shared/di';
import type { OrientationSample } from '../domain/sensorEvents';

/** `undetermined` can still be requested; `blocked` changes only in system settings. */
export type CameraPermission = 'undetermined' | 'blocked' | 'granted';

export interface CameraPreviewProps {
  /** Receives the field of view along the long side of the image. */
  onFieldOfViewChange(fieldOfViewDeg: number): void;
}

export interface CameraService {
  checkPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** The back camera, cropped to cover its parent. The camera runs while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface MotionSensors {
  /** `onUnavailable` is called on a device without a compass. The sensors stop with the last subscription. */
  watchOrientation(onSample: (sample: OrientationSample) => void, onUnavailable: () => void): Unsubscribe;
}

export const CAMERA_SERVICE = createToken<CameraService>('CameraService');
export const MOTION_SENSORS = createToken<MotionSensors>('MotionSensors');
