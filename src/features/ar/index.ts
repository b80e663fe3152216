export type { CameraPermission, CameraPreviewProps, CameraService, MotionSensors } from './application/ports';
export { type ArAdapters, registerArServices } from './application/services';
export { ArScreen } from './screens/ArScreen';
