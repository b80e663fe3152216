import { RADIANS_PER_DEGREE } from './angles';
import type { CompassReading } from './compassQuality';
import { computeTruePose, type Pose, type ReferenceFrame } from './orientation';

export interface OrientationSample extends CompassReading {
  pose: Pose;
  timestampMs: number;
}

export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The `orientation` event of react-native-sensors, with the fields that its patch adds. */
export interface OrientationEvent {
  qx: number;
  qy: number;
  qz: number;
  qw: number;
  timestamp: number;
  headingAccuracyRadians?: number;
  accuracyStatus?: number;
  headingAccuracyDegrees?: number;
  magneticField?: Vector;
}

/** Keyed by Android's SENSOR_STATUS_ACCURACY_HIGH and SENSOR_STATUS_ACCURACY_MEDIUM. */
const ACCURACY_DEG_BY_STATUS: Record<number, number | undefined> = { 3: 10, 2: 20 };
const LOW_STATUS_ACCURACY_DEG = 45;

function createSample(
  event: OrientationEvent,
  frame: ReferenceFrame,
  headingAccuracyDeg: number,
  field: Vector | undefined,
): OrientationSample {
  return {
    pose: computeTruePose({ x: event.qx, y: event.qy, z: event.qz, w: event.qw }, frame),
    timestampMs: event.timestamp,
    headingAccuracyDeg,
    fieldMicrotesla: field ? Math.hypot(field.x, field.y, field.z) : null,
  };
}

/** `field` is the magnetometer's latest reading, which Android reports separately. */
export function convertAndroidEvent(event: OrientationEvent, field: Vector | undefined): OrientationSample {
  const { headingAccuracyRadians = -1, accuracyStatus = 0 } = event;
  // Some devices report 0 in place of -1 for an unknown accuracy.
  const accuracyDeg =
    headingAccuracyRadians > 0
      ? headingAccuracyRadians / RADIANS_PER_DEGREE
      : (ACCURACY_DEG_BY_STATUS[accuracyStatus] ?? LOW_STATUS_ACCURACY_DEG);
  return createSample(event, 'eastNorthUp', accuracyDeg, field);
}

export function convertIosEvent(event: OrientationEvent): OrientationSample {
  const { headingAccuracyDegrees = -1, magneticField } = event;
  const accuracyDeg = headingAccuracyDegrees < 0 ? Infinity : headingAccuracyDegrees;
  return createSample(event, 'northWestUp', accuracyDeg, magneticField);
}
