import { clampValue, computeAngleDeg, wrapAngle } from './angles';
import type { Pose } from './orientation';
import type { Projector, ScreenPoint, Viewport } from './projection';
import type { Target } from './scene';

/** The part of the view that the notch and the controls leave free, in points. */
export interface LabelArea {
  top: number;
  bottom: number;
  rowHeight: number;
}

export interface Anchor extends ScreenPoint {
  target: Target;
}

/** No target further than this from the heading is on screen, even with the phone on its side. */
const MAX_TURN_DEG = 60;
/** The rows kept free above a tower whose top is off screen. */
const HEADROOM_ROW_COUNT = 2;
const SIDE_MARGIN = 8;
/** An anchor must be this far inside the area to gain a label, so that noise at an edge does not toggle it. */
export const HYSTERESIS_MARGIN = 10;

export interface ViewGeometry {
  pose: Pose;
  project: Projector;
  viewport: Viewport;
  area: LabelArea;
}

/** Returns the anchors in the label area, in the order of `targets`. */
export function findAnchors(
  targets: Target[],
  { pose, project, viewport, area }: ViewGeometry,
  labelledIds: Pick<Set<string>, 'has'>,
): Anchor[] {
  const ceilingY = area.top + HEADROOM_ROW_COUNT * area.rowHeight;
  const ceilingDeg = pose.pitchDeg + computeAngleDeg(viewport.height / 2 - ceilingY, viewport.focalLength);
  const anchors: Anchor[] = [];
  for (const target of targets) {
    if (Math.abs(wrapAngle(target.bearingDeg - pose.headingDeg)) > MAX_TURN_DEG) {
      continue;
    }
    const point = project(target.bearingDeg, clampValue(ceilingDeg, target.minElevationDeg, target.maxElevationDeg));
    const margin = labelledIds.has(target.buildingId) ? 0 : HYSTERESIS_MARGIN;
    if (
      point &&
      Math.abs(point.x - viewport.width / 2) <= viewport.width / 2 - SIDE_MARGIN - margin &&
      point.y >= area.top + margin &&
      point.y <= area.bottom - margin
    ) {
      anchors.push({ target, x: point.x, y: point.y });
    }
  }
  return anchors;
}
