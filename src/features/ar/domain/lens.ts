import { computeAngleDeg } from './angles';

export const FALLBACK_FIELD_OF_VIEW_DEG = 66;
const MIN_PLAUSIBLE_FIELD_OF_VIEW_DEG = 40;
const MAX_PLAUSIBLE_FIELD_OF_VIEW_DEG = 100;

interface Lens {
  fieldOfViewDeg?: number;
  sensorLongSideMm?: number;
  focalLengthMm?: number;
}

/** Returns the long-side field of view of a phone's main camera, or the fallback if `lens` gives no plausible one. */
export function getFieldOfViewDeg({ fieldOfViewDeg, sensorLongSideMm = 0, focalLengthMm = 0 }: Lens): number {
  const reportedDeg = fieldOfViewDeg ?? 2 * computeAngleDeg(sensorLongSideMm / 2, focalLengthMm);
  const isPlausible = reportedDeg >= MIN_PLAUSIBLE_FIELD_OF_VIEW_DEG && reportedDeg <= MAX_PLAUSIBLE_FIELD_OF_VIEW_DEG;
  return isPlausible ? reportedDeg : FALLBACK_FIELD_OF_VIEW_DEG;
}
