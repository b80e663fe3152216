import { Geodesic } from 'geographiclib-geodesic';

import type { Coordinate } from '../../../shared/geo';
import { DEMO_POSITION } from '../domain/demo';
import { createViewport } from '../domain/projection';
import type { SceneBuilding, SceneOutline, Target } from '../domain/scene';

export const VIEWPORT = createViewport(390, 844, 66);
export const LABEL_AREA = { top: 99, bottom: 634, rowHeight: 50 };

export function findDestination(bearingDeg: number, distanceM: number, origin = DEMO_POSITION): Coordinate {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(origin.lat, origin.lon, bearingDeg, distanceM);
  return { lat: lat2!, lon: lon2! };
}

/** A square tower that faces the demo position. */
export function createTower(
  id: string,
  bearingDeg: number,
  distanceM: number,
  heightM: number | null,
  widthM = 30,
): SceneBuilding & SceneOutline {
  const center = findDestination(bearingDeg, distanceM);
  const ring = [315, 225, 135, 45]
    .map(cornerDeg => findDestination(bearingDeg + cornerDeg, widthM / Math.SQRT2, center))
    .flatMap(({ lat, lon }) => [lon, lat]);
  return { id, ...center, heightM, ring };
}

export function createTarget(fields: Partial<Target> & { buildingId: string }): Target {
  return { distanceM: 400, bearingDeg: 0, minElevationDeg: 1, maxElevationDeg: 12, isOccluded: false, ...fields };
}
