import { wrapAngle } from '../domain/angles';
import { DEMO_POSITION } from '../domain/demo';
import { buildScene, removeDuplicateTargets } from '../domain/scene';
import { sliceSilhouette, traceSilhouette } from '../domain/skyline';
import { createTarget, createTower } from './fixtures';

type Tower = ReturnType<typeof createTower>;

function findTarget(tower: Tower, ...neighbours: Tower[]) {
  return buildScene(DEMO_POSITION, [tower], [tower, ...neighbours]).targets[0];
}

describe('occlusion', () => {
  const tower = createTower('tower', 90, 600, 150);

  it('hides a tower behind a nearer one that looks larger', () => {
    expect(findTarget(tower, createTower('near', 90, 200, 100)).isOccluded).toBe(true);
  });

  it('ignores a taller tower further away', () => {
    expect(findTarget(tower, createTower('far', 90, 900, 500, 100)).isOccluded).toBe(false);
  });

  it('ignores an outline without a height', () => {
    expect(findTarget(createTower('low', 90, 600, 40), createTower('near', 90, 50, null)).isOccluded).toBe(false);
  });

  it('ignores the building that the observer stands in', () => {
    expect(findTarget(tower, createTower('mall', 90, 10, 40, 200)).isOccluded).toBe(false);
  });

  it('works across north', () => {
    expect(findTarget(createTower('tower', 359, 600, 150), createTower('near', 1, 200, 100)).isOccluded).toBe(true);
  });

  it('falls back to bearing and height without outlines', () => {
    const { targets } = buildScene(DEMO_POSITION, [tower, createTower('near', 90, 200, 100)], []);

    expect(targets.map(({ buildingId, isOccluded }) => [buildingId, isOccluded])).toEqual([
      ['near', false],
      ['tower', true],
    ]);
  });
});

describe('an anchor', () => {
  it('is on the centre of an unobstructed tower', () => {
    expect(findTarget(createTower('tower', 100, 600, 150)).bearingDeg).toBeCloseTo(100, 1);
  });

  it('is on the centre of a tower that spans north', () => {
    expect(wrapAngle(findTarget(createTower('tower', 0, 100, 150)).bearingDeg)).toBeCloseTo(0, 1);
  });

  it('stays above a lower building in front', () => {
    const target = findTarget(createTower('tower', 90, 600, 150), createTower('podium', 90, 200, 30));

    expect(target.minElevationDeg).toBeGreaterThan(8.7);
  });

  it('moves to the side that shows', () => {
    // The near tower covers the bearings from 81.9° to 91.1°, and the far one those from 87° to 93°.
    const target = findTarget(createTower('tower', 90, 600, 150, 60), createTower('near', 86.5, 200, 100));

    expect(target.bearingDeg).toBeCloseTo(92, 0);
  });
});

it('has no target beyond 1.5 km', () => {
  const towers = [createTower('inside', 0, 1490, 200), createTower('outside', 90, 1510, 200)];

  expect(buildScene(DEMO_POSITION, towers, towers).targets.map(target => target.buildingId)).toEqual(['inside']);
});

it('keeps the tower, and not its podium of the same name', () => {
  const podium = createTarget({ buildingId: 'podium', maxElevationDeg: 2 });
  const tower = createTarget({ buildingId: 'tower', maxElevationDeg: 30 });

  expect(removeDuplicateTargets([podium, tower], () => 'Opera Grand')).toEqual([tower]);
});

it('traces a silhouette from left to right across north', () => {
  const { spansByColumn } = buildScene(DEMO_POSITION, [], [createTower('tower', 0, 115, 101.6, 30)]);

  const corners = sliceSilhouette(traceSilhouette(spansByColumn), 0, 9);

  expect([corners[0], corners[1], corners[corners.length - 1]]).toEqual([
    { bearingDeg: expect.closeTo(351.5, 0), elevationDeg: 0 },
    { bearingDeg: expect.closeTo(351.5, 0), elevationDeg: expect.closeTo(45, 0) },
    { bearingDeg: expect.closeTo(8.5, 0), elevationDeg: 0 },
  ]);
});
