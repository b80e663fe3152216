import { computeAngleDeg, RADIANS_PER_DEGREE, wrapAngle } from './angles';
import type { Pose } from './orientation';

const MAX_IMAGE_ASPECT_RATIO = 16 / 9;

/** The camera preview's frame, in points. */
export interface Viewport {
  width: number;
  height: number;
  focalLength: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

/** Returns null for a direction behind the camera. */
export type Projector = (bearingDeg: number, elevationDeg: number) => ScreenPoint | null;

/**
 * The frame is never wider than a 16:9 image, so a `cover` crop keeps the image's long side whole on any window, and
 * the focal length follows from the height alone.
 */
export function createViewport(windowWidth: number, windowHeight: number, longSideFieldOfViewDeg: number): Viewport {
  const height = Math.max(windowHeight, windowWidth * MAX_IMAGE_ASPECT_RATIO);
  const focalLength = height / 2 / Math.tan((longSideFieldOfViewDeg / 2) * RADIANS_PER_DEGREE);
  return { width: windowWidth, height, focalLength };
}

export function getHorizontalFieldOfViewDeg({ width, focalLength }: Viewport): number {
  return 2 * computeAngleDeg(width / 2, focalLength);
}

/** The scale at the centre of the view. */
export function getPointsPerDegree({ focalLength }: Viewport): number {
  return focalLength * RADIANS_PER_DEGREE;
}

/** A pinhole camera. */
export function createPerspectiveProjector(pose: Pose, { width, height, focalLength }: Viewport): Projector {
  const sinPitch = Math.sin(pose.pitchDeg * RADIANS_PER_DEGREE);
  const cosPitch = Math.cos(pose.pitchDeg * RADIANS_PER_DEGREE);
  const sinRoll = Math.sin(pose.rollDeg * RADIANS_PER_DEGREE);
  const cosRoll = Math.cos(pose.rollDeg * RADIANS_PER_DEGREE);
  return (bearingDeg, elevationDeg) => {
    const turn = (bearingDeg - pose.headingDeg) * RADIANS_PER_DEGREE;
    const right = Math.sin(turn);
    const ahead = Math.cos(turn);
    const rise = Math.tan(elevationDeg * RADIANS_PER_DEGREE);
    const depth = ahead * cosPitch + rise * sinPitch;
    if (depth <= 0) {
      return null;
    }
    const up = rise * cosPitch - ahead * sinPitch;
    return {
      x: width / 2 + (focalLength * (right * cosRoll - up * sinRoll)) / depth,
      y: height / 2 - (focalLength * (right * sinRoll + up * cosRoll)) / depth,
    };
  };
}

/** Equirectangular, for demo mode: a change of pose only translates the picture, so it is drawn once. */
export function createPanoramaProjector(pose: Pose, viewport: Viewport): Projector {
  const pointsPerDegree = getPointsPerDegree(viewport);
  return (bearingDeg, elevationDeg) => ({
    x: viewport.width / 2 + pointsPerDegree * wrapAngle(bearingDeg - pose.headingDeg),
    y: viewport.height / 2 - pointsPerDegree * (elevationDeg - pose.pitchDeg),
  });
}

/** Returns an SVG subpath through the points that are in front of the camera, or '' if there is none. */
export function formatPolyline(points: (ScreenPoint | null)[]): string {
  const coordinates = points.filter(point => point !== null).map(({ x, y }) => `${roundTenth(x)} ${roundTenth(y)}`);
  return coordinates.length > 0 ? `M${coordinates.join('L')}` : '';
}

function roundTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
