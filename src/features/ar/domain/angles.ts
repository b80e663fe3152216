export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps an angle to [-180, 180), which makes a difference of two angles the shorter turn. */
export function wrapAngle(angleDeg: number): number {
  'worklet';
  return angleDeg - 360 * Math.floor(angleDeg / 360 + 0.5);
}

/** Wraps an angle to [0, 360). */
export function normalizeBearing(angleDeg: number): number {
  return wrapAngle(angleDeg - 180) + 180;
}

export function computeAngleDeg(opposite: number, adjacent: number): number {
  return Math.atan2(opposite, adjacent) / RADIANS_PER_DEGREE;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
