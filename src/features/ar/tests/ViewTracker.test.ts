import fc from 'fast-check';

import { FakeMotionSensors } from '../../../../dev/motionSensors.fake';
import { type Frame, ViewTracker } from '../application/ViewTracker';
import { getLabelScale, type Placement } from '../domain/labelLayout';
import type { Pose } from '../domain/orientation';
import type { Target } from '../domain/scene';
import { createTarget, LABEL_AREA, VIEWPORT } from './fixtures';
import { simulateTurn } from './noisyTurn';

const SAMPLES_PER_REFRESH = 12;

// The fake sensors' own timer must not add samples.
beforeAll(() => jest.useFakeTimers());

function startTracker(targets: Target[], { isDemo = false, shouldShowOccluded = false } = {}) {
  const sensors = new FakeMotionSensors();
  const tracker = new ViewTracker(isDemo);
  const frames: Frame[] = [];
  tracker.subscribe(frame => frames.push(frame));
  tracker.configure({ targets, viewport: VIEWPORT, area: LABEL_AREA, shouldShowOccluded });
  tracker.watchSensors(sensors);

  function playPoses(poses: Partial<Pose>[]) {
    poses.forEach((pose, index) => {
      sensors.emitSample(pose);
      if (index % SAMPLES_PER_REFRESH === 0) {
        tracker.refreshLabels();
      }
    });
    return frames[frames.length - 1];
  }
  const holdPose = (pose: Partial<Pose>) => playPoses(Array(181).fill(pose));
  return { tracker, frames, playPoses, holdPose };
}

function createRow(count: number, stepDeg: number, fields: Partial<Target> = {}): Target[] {
  return Array.from({ length: count }, (_, index) =>
    createTarget({
      buildingId: `${fields.isOccluded ? 'occluded' : 'visible'}-${index}`,
      distanceM: 300 + 10 * index,
      bearingDeg: (348 + index * stepDeg) % 360,
      maxElevationDeg: 4 + ((index * 7) % 15),
      ...fields,
    }),
  );
}

describe('in any scene and motion, a card', () => {
  const targetsArbitrary = fc
    .array(fc.record({ bearingDeg: fc.nat(60), maxElevationDeg: fc.integer({ min: 2, max: 80 }) }), {
      minLength: 8,
      maxLength: 40,
    })
    .map(rows => rows.map((row, index) => createTarget({ buildingId: `way-${index}`, ...row })));
  const poseArbitrary = fc.record({
    headingDeg: fc.nat(60),
    pitchDeg: fc.integer({ min: -10, max: 40 }),
    rollDeg: fc.integer({ min: -30, max: 30 }),
  });

  function assertEveryFrame(isValid: (card: Placement, cards: Placement[]) => boolean) {
    const property = fc.property(
      targetsArbitrary,
      fc.array(poseArbitrary, { minLength: 3, maxLength: 3 }),
      (targets, poses) => {
        const { frames, playPoses } = startTracker(targets);
        playPoses(poses.flatMap(pose => Array(25).fill(pose)));
        const cardsByFrame = frames.map(frame => [...frame.layout.values()]);
        expect(cardsByFrame.flatMap(cards => cards.filter(card => !isValid(card, cards)))).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 25 });
  }

  it('overlaps no other', () => {
    assertEveryFrame((card, cards) =>
      cards.every(other => other === card || Math.abs(other.cardY - card.cardY) > LABEL_AREA.rowHeight - 0.01),
    );
  });

  it('stays clear of the notch and the controls', () => {
    assertEveryFrame(({ cardY }) => cardY - 25 >= LABEL_AREA.top && cardY + 25 <= LABEL_AREA.bottom);
  });

  it('stays on the screen and over its leader', () => {
    assertEveryFrame(
      ({ cardX, cardWidth, anchorX }) =>
        Math.abs(cardX - 195) + cardWidth / 2 <= 195 && Math.abs(cardX - anchorX) <= cardWidth / 2,
    );
  });
});

describe('labels', () => {
  it.each([1, 2, 3])('never change row at rest or in a turn, with 1° of noise (seed %d)', seed => {
    const { frames, playPoses } = startTracker(createRow(40, 3));

    playPoses(simulateTurn(seed).map(sample => sample.pose));

    const entries = frames.flatMap(frame => [...frame.layout]);
    const labelledIds = new Set(entries.map(([buildingId]) => buildingId));
    expect(labelledIds.size).toBeGreaterThan(15);
    expect(new Set(entries.map(([buildingId, { row }]) => `${buildingId} ${row}`)).size).toBe(labelledIds.size);
  });

  it('go to the nearest towers first', () => {
    const { layout } = startTracker(createRow(24, 1)).holdPose({ pitchDeg: 9 });

    expect([...layout.keys()].slice(0, 5)).toEqual(['visible-0', 'visible-1', 'visible-2', 'visible-3', 'visible-4']);
  });

  it('are larger for nearer towers', () => {
    expect(getLabelScale(200)).toBeGreaterThan(getLabelScale(900));
  });

  it('anchor on the facade of a tower whose top is off screen', () => {
    const { layout } = startTracker([createTarget({ buildingId: 'tall', maxElevationDeg: 80 })]).holdPose({});

    expect(layout.get('tall')?.anchorY).toBeCloseTo(LABEL_AREA.top + 2 * LABEL_AREA.rowHeight);
  });

  it('leave occluded towers to the count', () => {
    const { tracker, holdPose } = startTracker([...createRow(2, 9), ...createRow(3, 9, { isOccluded: true })]);
    holdPose({});

    expect(tracker.refreshLabels()).toMatchObject({ inView: { length: 5 }, labelled: { length: 2 } });
  });

  it('make room for occluded towers on request', () => {
    const targets = [...createRow(12, 2), ...createRow(3, 9, { isOccluded: true })];

    const { layout } = startTracker(targets, { shouldShowOccluded: true }).holdPose({});

    expect([...layout.keys()]).toEqual(expect.arrayContaining(['occluded-0', 'occluded-1', 'occluded-2']));
  });
});

describe('alignment', () => {
  it('moves an anchor with the finger', () => {
    const { tracker, holdPose } = startTracker([createTarget({ buildingId: 'ahead' })]);

    tracker.dragAlignment(30);

    expect(holdPose({}).layout.get('ahead')?.anchorX).toBeCloseTo(225, 0);
  });
});

describe('demo mode', () => {
  it('starts at heading 190° wherever the phone points', () => {
    expect(startTracker([], { isDemo: true }).holdPose({ headingDeg: 30 }).devicePose.headingDeg).toBeCloseTo(190);
  });

  it('turns as far as the phone does', () => {
    const { holdPose } = startTracker([], { isDemo: true });
    holdPose({ headingDeg: 350 });

    expect(holdPose({ headingDeg: 20 }).devicePose.headingDeg).toBeCloseTo(220, 1);
  });

  it('moves an anchor with a drag', () => {
    const { tracker, holdPose } = startTracker([createTarget({ buildingId: 'ahead', bearingDeg: 190 })], {
      isDemo: true,
    });

    tracker.dragSkyline(-80, 0);

    expect(holdPose({}).layout.get('ahead')?.anchorX).toBeCloseTo(115);
  });
});
