import { normalizeBearing, wrapAngle } from '../domain/angles';
import type { Pose } from '../domain/orientation';

export const SAMPLE_RATE_HZ = 60;
export const REST_SAMPLE_COUNT = 10 * SAMPLE_RATE_HZ;
const TURN_SAMPLE_COUNT = 2 * SAMPLE_RATE_HZ;

export interface TurnSample {
  trueHeadingDeg: number;
  pose: Pose;
  timestampMs: number;
}

/** A Lehmer generator behind the Box-Muller transform. */
function createGaussianNoise(seed: number, deviation: number): () => number {
  let state = seed * 104_729;
  const drawUniform = (): number => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return () => deviation * Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
}

/** 10 s at rest facing north, then a 2 s turn, with white noise on every axis. */
export function simulateTurn(seed: number, noiseDeg = 1, speedDegPerS = 45): TurnSample[] {
  const drawNoise = createGaussianNoise(seed, noiseDeg);
  return Array.from({ length: REST_SAMPLE_COUNT + TURN_SAMPLE_COUNT }, (_, index) => {
    const trueHeadingDeg = (Math.max(index - REST_SAMPLE_COUNT, 0) * speedDegPerS) / SAMPLE_RATE_HZ;
    const headingDeg = normalizeBearing(trueHeadingDeg + drawNoise());
    const pose = { headingDeg, pitchDeg: 9 + drawNoise(), rollDeg: drawNoise() };
    return { trueHeadingDeg, pose, timestampMs: (index * 1000) / SAMPLE_RATE_HZ };
  });
}

/** Returns the RMS heading error at rest, and the mean lag over the whole turn. */
export function measureFilter(
  samples: TurnSample[],
  filterHeading: (sample: TurnSample) => number,
): { restRmsDeg: number; lagMs: number } {
  const errors = samples.map(sample => wrapAngle(sample.trueHeadingDeg - filterHeading(sample)));
  const speedDegPerS = samples[REST_SAMPLE_COUNT + SAMPLE_RATE_HZ].trueHeadingDeg;
  const squaredRestError = errors.slice(0, REST_SAMPLE_COUNT).reduce((sum, error) => sum + error ** 2, 0);
  const turnError = errors.slice(REST_SAMPLE_COUNT).reduce((sum, error) => sum + error, 0);
  return {
    restRmsDeg: Math.sqrt(squaredRestError / REST_SAMPLE_COUNT),
    lagMs: (1000 * turnError) / TURN_SAMPLE_COUNT / speedDegPerS,
  };
}
