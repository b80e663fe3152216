import fc from 'fast-check';

import { wrapAngle } from '../domain/angles';
import { DEMO_POSITION } from '../domain/demo';
import { getFieldOfViewDeg } from '../domain/lens';
import { createLocalPlane, getBearingDeg } from '../domain/localPlane';
import { createPerspectiveProjector, createViewport } from '../domain/projection';
import { findDestination, VIEWPORT } from './fixtures';

function createProjector(headingDeg: number, pitchDeg = 0, rollDeg = 0) {
  return createPerspectiveProjector({ headingDeg, pitchDeg, rollDeg }, VIEWPORT);
}

describe('the perspective projection', () => {
  it('shows a target across north', () => {
    expect(createProjector(359)(1, 0)?.x).toBeCloseTo(217.7, 1);
  });

  it("accounts for the preview's crop", () => {
    expect(createProjector(90)(100, 0)?.x).toBeCloseTo(309.6, 1);
  });

  it('centres a target whose elevation is the pitch', () => {
    expect(createProjector(90, 30)(90, 30)?.y).toBeCloseTo(422);
  });

  it('lifts the right end of the horizon when the phone rolls clockwise', () => {
    expect(createProjector(0, 0, 90)(10, 0)).toEqual({ x: expect.closeTo(195), y: expect.closeTo(307.4, 1) });
  });

  it('omits a target behind the camera', () => {
    expect(createProjector(0)(180, 0)).toBeNull();
  });

  it('keeps the long side of a 16:9 image whole on a short screen', () => {
    expect(createViewport(360, 600, 66).height).toBe(640);
  });
});

it('finds bearings within 0.01° of the WGS84 geodesic', () => {
  const toLocalPoint = createLocalPlane(DEMO_POSITION);

  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 20, max: 1500 }), (bearingDeg, distanceM) => {
      const { lat, lon } = findDestination(bearingDeg, distanceM);
      expect(Math.abs(wrapAngle(getBearingDeg(toLocalPoint(lat, lon)) - bearingDeg))).toBeLessThan(0.01);
    }),
    { seed: 1 },
  );
});

describe('the field of view', () => {
  it('is the one that iOS reports', () => {
    expect(getFieldOfViewDeg({ fieldOfViewDeg: 71.3 })).toBe(71.3);
  });

  it("follows from Android's sensor size and focal length", () => {
    expect(getFieldOfViewDeg({ sensorLongSideMm: 9.8, focalLengthMm: 6.8 })).toBeCloseTo(71.6, 1);
  });

  it.each([{}, { fieldOfViewDeg: 0 }, { sensorLongSideMm: 9.8 }])('falls back to 66° for %j', lens => {
    expect(getFieldOfViewDeg(lens)).toBe(66);
  });
});
