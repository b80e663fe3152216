import { wrapAngle } from '../domain/angles';
import { rateCompass } from '../domain/compassQuality';
import { removeRoll } from '../domain/demo';
import { computeMagneticPose } from '../domain/orientation';
import { createPoseFilter } from '../domain/poseFilter';
import { convertAndroidEvent, convertIosEvent } from '../domain/sensorEvents';
import { measureFilter, simulateTurn, type TurnSample } from './noisyTurn';

const ANDROID_FACING_EAST = { qx: 0.5, qy: -0.5, qz: -0.5, qw: 0.5, timestamp: 0 };
const IOS_FACING_EAST = { qx: 0, qy: Math.SQRT1_2, qz: Math.SQRT1_2, qw: 0, timestamp: 0 };

describe('the pose', () => {
  it('keeps its heading when the phone tilts above the horizon', () => {
    const pose = computeMagneticPose({ x: 0.5417, y: -0.5417, z: -0.4545, w: 0.4545 }, 'eastNorthUp');

    expect(pose.headingDeg).toBeCloseTo(90, 1);
    expect(pose.pitchDeg).toBeCloseTo(10, 1);
  });

  it('keeps its heading when the phone is upright and rolled', () => {
    const pose = computeMagneticPose({ x: 0.4867, y: -0.5129, z: -0.4867, w: 0.5129 }, 'eastNorthUp');

    expect(pose.headingDeg).toBeCloseTo(90, 1);
    expect(Math.abs(pose.rollDeg)).toBeCloseTo(3, 1);
  });

  it('has a positive roll when the right edge of the phone points down', () => {
    expect(computeMagneticPose({ x: 0.5, y: 0.5, z: -0.5, w: 0.5 }, 'eastNorthUp').rollDeg).toBeCloseTo(90);
  });

  it.each([
    ['Android', convertAndroidEvent(ANDROID_FACING_EAST, undefined)],
    ['iOS', convertIosEvent(IOS_FACING_EAST)],
  ])('is relative to true north on %s', (_platform, sample) => {
    expect(sample.pose.headingDeg).toBeCloseTo(92.2);
  });

  it('has a steady demo heading when the phone lies flat', () => {
    const tiltedForward = computeMagneticPose({ x: 0.004, y: 0, z: 0, w: 1 }, 'eastNorthUp');
    const tiltedSideways = computeMagneticPose({ x: 0, y: 0.004, z: 0, w: 1 }, 'eastNorthUp');

    expect(wrapAngle(removeRoll(tiltedForward).headingDeg - removeRoll(tiltedSideways).headingDeg)).toBeCloseTo(0, 1);
  });
});

describe('the heading accuracy', () => {
  it("is Android's estimate, in degrees", () => {
    const event = { ...ANDROID_FACING_EAST, headingAccuracyRadians: Math.PI / 6, accuracyStatus: 3 };

    expect(convertAndroidEvent(event, undefined).headingAccuracyDeg).toBeCloseTo(30);
  });

  it.each([
    [3, 10],
    [2, 20],
    [1, 45],
    [0, 45],
  ])('follows Android status %d when there is no estimate', (accuracyStatus, expectedDeg) => {
    const event = { ...ANDROID_FACING_EAST, headingAccuracyRadians: -1, accuracyStatus };

    expect(convertAndroidEvent(event, undefined).headingAccuracyDeg).toBe(expectedDeg);
  });

  it('is poor when iOS reports an invalid heading', () => {
    expect(rateCompass(convertIosEvent({ ...IOS_FACING_EAST, headingAccuracyDegrees: -1 }))).toBe('poor');
  });
});

describe('rateCompass', () => {
  it.each([
    [20, 44.5, 'good'],
    [5, null, 'good'],
    [25, 44.5, 'marginal'],
    [25.1, 44.5, 'poor'],
    [5, 180, 'poor'],
    [5, 10, 'poor'],
  ])('rates ±%d° in a field of %s µT as %s', (headingAccuracyDeg, fieldMicrotesla, expectedQuality) => {
    expect(rateCompass({ headingAccuracyDeg, fieldMicrotesla })).toBe(expectedQuality);
  });
});

describe('the pose filter', () => {
  function measurePoseFilter(samples: TurnSample[]) {
    const filterPose = createPoseFilter(samples[0].pose, 0);
    return measureFilter(samples, ({ pose, timestampMs }) => filterPose(pose, timestampMs).headingDeg);
  }

  it('stays within 1° of north for samples at 359° and 1°', () => {
    const filterPose = createPoseFilter({ headingDeg: 359, pitchDeg: 0, rollDeg: 0 }, 0);

    const errors = Array.from({ length: 120 }, (_, index) => {
      const pose = filterPose({ headingDeg: index % 2 ? 359 : 1, pitchDeg: 0, rollDeg: 0 }, (index + 1) * 16);
      return Math.abs(wrapAngle(pose.headingDeg));
    });

    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });

  it.each([1, 2, 3])('is under 0.3° RMS at rest with 1° of noise (seed %d)', seed => {
    expect(measurePoseFilter(simulateTurn(seed)).restRmsDeg).toBeLessThan(0.3);
  });

  it.each([1, 2, 3])('lags under 40 ms in a 45°/s turn (seed %d)', seed => {
    expect(measurePoseFilter(simulateTurn(seed)).lagMs).toBeLessThan(40);
  });

  it('follows a slow turn of a clean sensor within 50 ms', () => {
    expect(measurePoseFilter(simulateTurn(1, 0.1, 10)).lagMs).toBeLessThan(50);
  });

  it('survives a timestamp that repeats', () => {
    const filterPose = createPoseFilter({ headingDeg: 10, pitchDeg: 0, rollDeg: 0 }, 1000);

    expect(filterPose({ headingDeg: 10, pitchDeg: 0, rollDeg: 0 }, 1000).headingDeg).toBeCloseTo(10);
  });
});
