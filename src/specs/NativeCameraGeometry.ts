import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Each platform sets the fields that it reports. */
export type LensGeometry = {
  /** iOS: the active format's field of view along the long side of the image. */
  fieldOfViewDeg?: number;
  /** Android. */
  sensorLongSideMm?: number;
  /** Android. */
  focalLengthMm?: number;
};

export interface Spec extends TurboModule {
  /** `cameraId` is the `id` of a react-native-vision-camera device. Rejects if there is no such camera. */
  getLensGeometry(cameraId: string): Promise<LensGeometry>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CameraGeometry');
