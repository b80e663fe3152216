/** `marginal` is within the limits but near one, where readings tend to cross back and forth. */
export type CompassQuality = 'good' | 'marginal' | 'poor';

export interface CompassReading {
  /** Infinity if the heading is invalid. */
  headingAccuracyDeg: number;
  /** Null until the magnetometer has reported. */
  fieldMicrotesla: number | null;
}

const UAE_FIELD_MICROTESLA = 44.5;
const ACCURACY_LIMIT_DEG = 25;
const FIELD_DEVIATION_LIMIT_MICROTESLA = 22;
const MARGINAL_SHARE_OF_LIMIT = 0.8;

/** The field strength exposes a magnetic mount, on which the phone can still report a good accuracy. */
export function rateCompass({ headingAccuracyDeg, fieldMicrotesla }: CompassReading): CompassQuality {
  const fieldDeviation = fieldMicrotesla === null ? 0 : Math.abs(fieldMicrotesla - UAE_FIELD_MICROTESLA);
  const shareOfLimit = Math.max(
    headingAccuracyDeg / ACCURACY_LIMIT_DEG,
    fieldDeviation / FIELD_DEVIATION_LIMIT_MICROTESLA,
  );
  if (shareOfLimit <= MARGINAL_SHARE_OF_LIMIT) {
    return 'good';
  }
  return shareOfLimit <= 1 ? 'marginal' : 'poor';
}
