import { Platform } from 'react-native';
import { magnetometer, orientation, setUpdateIntervalForType } from 'react-native-sensors';

import type { MotionSensors } from '../application/ports';
import { convertAndroidEvent, convertIosEvent, type Vector } from '../domain/sensorEvents';

const ORIENTATION_INTERVAL_MS = 16;
const MAGNETOMETER_INTERVAL_MS = 200;

const iosSensors: MotionSensors = {
  watchOrientation(onSample, onUnavailable) {
    setUpdateIntervalForType('orientation', ORIENTATION_INTERVAL_MS);
    const subscription = orientation.subscribe({
      next: event => onSample(convertIosEvent(event)),
      error: onUnavailable,
    });
    return () => subscription.unsubscribe();
  },
};

const androidSensors: MotionSensors = {
  watchOrientation(onSample, onUnavailable) {
    setUpdateIntervalForType('orientation', ORIENTATION_INTERVAL_MS);
    setUpdateIntervalForType('magnetometer', MAGNETOMETER_INTERVAL_MS);
    let field: Vector | undefined;
    const subscription = orientation.subscribe({
      next: event => onSample(convertAndroidEvent(event, field)),
      error: onUnavailable,
    });
    subscription.add(magnetometer.subscribe({ next: event => (field = event), error: onUnavailable }));
    return () => subscription.unsubscribe();
  },
};

export function createMotionSensors(): MotionSensors {
  return Platform.OS === 'ios' ? iosSensors : androidSensors;
}
