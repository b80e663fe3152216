import type { Coordinate } from './coordinates';
import { isOriginInRing } from './ring';

type Ring = [lat: number, lon: number][];

// A coarse boundary: far offshore at sea, and within about 1 km of the land border where a town touches it.
// prettier-ignore
const COUNTRY: Ring = [
  // The Gulf, from the Saudi border to Musandam, outside the islands
  [24.27, 51.58], [24.6, 51.6], [24.7, 52.2], [25.35, 52.8], [25.4, 54.3], [25.55, 55.2], [25.8, 55.52],
  [25.94, 55.77], [26.15, 55.89],
  // Musandam, down to Dibba
  [26.05, 56.09], [26.06, 56.16], [25.98, 56.19], [25.82, 56.14], [25.67, 56.15], [25.61, 56.2], [25.6, 56.26],
  [25.625, 56.26],
  // The Gulf of Oman
  [25.69, 56.45], [25.6, 56.58], [25.01, 56.59], [24.97, 56.33],
  // Around Hatta
  [24.91, 56.34], [24.85, 56.21], [24.78, 56.2], [24.735, 56.13], [24.74, 56.06], [24.88, 55.98], [24.88, 56.05],
  [24.96, 56.05], [25.0, 55.97], [24.96, 55.85], [24.91, 55.81],
  // South to Al Ain, which adjoins Buraimi
  [24.67, 55.835], [24.55, 55.76], [24.41, 55.835], [24.33, 55.835], [24.28, 55.79], [24.26, 55.76], [24.235, 55.755],
  [24.235, 55.78], [24.2, 55.835], [24.215, 55.87], [24.22, 55.95], [24.07, 56.015], [24.05, 55.9], [24.015, 55.83],
  [24.06, 55.76], [24.02, 55.63], [23.945, 55.485],
  // The desert borders with Oman and Saudi Arabia
  [23.63, 55.57], [23.11, 55.23], [22.71, 55.21], [22.63, 55.14], [22.94, 52.58], [24.13, 51.59],
];

// Madha is Omani, and surrounds the Emirati village of Nahwa.
// prettier-ignore
const MADHA: Ring = [
  [25.24, 56.21], [25.23, 56.27], [25.265, 56.345], [25.3, 56.35], [25.3, 56.315], [25.33, 56.26], [25.31, 56.235],
  [25.285, 56.25],
];
// prettier-ignore
const NAHWA: Ring = [[25.26, 56.27], [25.26, 56.29], [25.283, 56.29], [25.283, 56.27]];

function isInRing({ lat, lon }: Coordinate, ring: Ring): boolean {
  return isOriginInRing(ring.map(([vertexLat, vertexLon]) => ({ east: vertexLon - lon, north: vertexLat - lat })));
}

export function isInsideUae(coordinate: Coordinate): boolean {
  return isInRing(coordinate, NAHWA) || (isInRing(coordinate, COUNTRY) && !isInRing(coordinate, MADHA));
}
