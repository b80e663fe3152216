import type { Coordinate, LocalPoint } from '../../../shared/geo';
import { computeAngleDeg, normalizeBearing, RADIANS_PER_DEGREE } from './angles';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const EYE_HEIGHT_M = 1.6;

/** Returns metres from the observer. */
export type LocalPlane = (lat: number, lon: number) => LocalPoint;

/** The plane tangent to the WGS84 ellipsoid at `origin`. Within 1.5 km, its directions are right to 0.01°. */
export function createLocalPlane(origin: Coordinate): LocalPlane {
  const latitude = origin.lat * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latitude) ** 2;
  const primeVerticalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(curvatureTerm);
  const meridionalRadiusM = (primeVerticalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm;
  const metersPerLon = primeVerticalRadiusM * Math.cos(latitude) * RADIANS_PER_DEGREE;
  const metersPerLat = meridionalRadiusM * RADIANS_PER_DEGREE;
  return (lat, lon) => ({ east: (lon - origin.lon) * metersPerLon, north: (lat - origin.lat) * metersPerLat });
}

export function getBearingDeg({ east, north }: LocalPoint): number {
  return normalizeBearing(computeAngleDeg(east, north));
}

export function getDistanceM({ east, north }: LocalPoint): number {
  return Math.hypot(east, north);
}

export function getElevationDeg(heightM: number, distanceM: number): number {
  return computeAngleDeg(heightM - EYE_HEIGHT_M, distanceM);
}

export function getHeightM(elevationDeg: number, distanceM: number): number {
  return EYE_HEIGHT_M + distanceM * Math.tan(elevationDeg * RADIANS_PER_DEGREE);
}
