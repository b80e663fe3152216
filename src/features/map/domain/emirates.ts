import type { Coordinate } from '../../../shared/geo';
import type { Emirate } from '../../catalog';
import type { BuildingGrid } from './buildingGrid';
import type { MapCamera } from './viewport';

/** Each shows the emirate's apartment districts on a phone. */
export const EMIRATE_CAMERAS: Record<Emirate, MapCamera> = {
  DXB: { center: { lat: 25.15, lon: 55.222 }, zoom: 11 },
  AUH: { center: { lat: 24.48, lon: 54.49 }, zoom: 10.5 },
  SHJ: { center: { lat: 25.335, lon: 55.415 }, zoom: 12 },
  AJM: { center: { lat: 25.4, lon: 55.475 }, zoom: 12 },
  RAK: { center: { lat: 25.745, lon: 55.88 }, zoom: 10.5 },
};

/** Below this zoom the view spans several emirates. */
const MIN_EMIRATE_ZOOM = 9.5;
const MAX_DISTANCE_DEG = 0.25;

/** Returns the emirate of the nearest buildings or city centre, or null when the view is not on one emirate. */
export function findEmirateInView(grid: BuildingGrid, { center, zoom }: MapCamera): Emirate | null {
  if (zoom < MIN_EMIRATE_ZOOM) {
    return null;
  }
  let nearestEmirate: Emirate | null = null;
  let nearestDistanceDeg = MAX_DISTANCE_DEG;

  function updateNearest({ lat, lon }: Coordinate, emirate: Emirate): void {
    const distanceDeg = Math.hypot(lat - center.lat, lon - center.lon);
    if (distanceDeg < nearestDistanceDeg) {
      nearestEmirate = emirate;
      nearestDistanceDeg = distanceDeg;
    }
  }

  Object.entries(EMIRATE_CAMERAS).forEach(([emirate, camera]) => updateNearest(camera.center, emirate as Emirate));
  grid.cells.forEach(cell => updateNearest(cell.centroid, cell.buildings[0].emirate));
  return nearestEmirate;
}
