import { computeAngleDeg, normalizeBearing } from './angles';

/** The rotation from the device frame (X right, Y top, Z out of the screen) to a reference frame. */
export interface Quaternion {
  x: number;
  y: number;
  z: number;
  w: number;
}

/** Android reports east-north-up and iOS north-west-up. North is magnetic in both. */
export type ReferenceFrame = 'eastNorthUp' | 'northWestUp';

/** The back camera's direction. Heading is clockwise from north, pitch is up, and roll is clockwise. */
export interface Pose {
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

/** Valid throughout the UAE until 2030 (World Magnetic Model 2025). */
const MAGNETIC_DECLINATION_DEG = 2.2;

/** Rotates the camera axis (0, 0, -1), because the sensors' Euler yaw is singular for an upright phone. */
export function computeMagneticPose({ x, y, z, w }: Quaternion, frame: ReferenceFrame): Pose {
  const forwardX = -2 * (x * z + w * y);
  const forwardY = -2 * (y * z - w * x);
  const forwardZ = x * x + y * y - z * z - w * w;
  const deviceRightZ = 2 * (x * z - w * y);
  const deviceTopZ = 2 * (y * z + w * x);
  const [east, north] = frame === 'eastNorthUp' ? [forwardX, forwardY] : [-forwardY, forwardX];
  return {
    headingDeg: normalizeBearing(computeAngleDeg(east, north)),
    pitchDeg: computeAngleDeg(forwardZ, Math.hypot(east, north)),
    rollDeg: computeAngleDeg(-deviceRightZ, deviceTopZ),
  };
}

export function computeTruePose(quaternion: Quaternion, frame: ReferenceFrame): Pose {
  const pose = computeMagneticPose(quaternion, frame);
  return { ...pose, headingDeg: normalizeBearing(pose.headingDeg + MAGNETIC_DECLINATION_DEG) };
}
