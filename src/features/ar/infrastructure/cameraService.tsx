import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type Constraint, useCameraDevice, VisionCamera } from 'react-native-vision-camera';

import { CRASH_REPORTER } from '../../../shared/device';
import { useService } from '../../../shared/di';
import NativeCameraGeometry from '../../../specs/NativeCameraGeometry';
import type { CameraPermission, CameraPreviewProps, CameraService } from '../application/ports';
import { getFieldOfViewDeg } from '../domain/lens';

// Stabilization crops and delays the image, which would move it away from the labels.
const CONSTRAINTS: Constraint[] = [{ previewStabilizationMode: 'off' }];

function CameraPreview({ onFieldOfViewChange }: CameraPreviewProps): ReactElement | null {
  const crashReporter = useService(CRASH_REPORTER);
  const reportError = (error: unknown): void => crashReporter.reportError(error);
  // A multi-lens device on iOS starts on its ultra-wide lens.
  const device = useCameraDevice('back', { physicalDevices: ['wide-angle'] });
  if (!device) {
    return null;
  }
  // The format, and with it the field of view, is final only once the session has started.
  const readFieldOfView = (): void => {
    NativeCameraGeometry.getLensGeometry(device.id).then(getFieldOfViewDeg).then(onFieldOfViewChange, reportError);
  };
  return (
    <Camera
      isActive
      device={device}
      constraints={CONSTRAINTS}
      resizeMode="cover"
      orientationSource="interface"
      style={StyleSheet.absoluteFill}
      onStarted={readFieldOfView}
      onError={reportError}
    />
  );
}

async function checkPermission(): Promise<CameraPermission> {
  const status = VisionCamera.cameraPermissionStatus;
  if (status === 'authorized') {
    return 'granted';
  }
  return status === 'not-determined' ? 'undetermined' : 'blocked';
}

export function createCameraService(): CameraService {
  return {
    checkPermission,
    requestPermission: () => VisionCamera.requestCameraPermission().then(checkPermission),
    Preview: CameraPreview,
  };
}
