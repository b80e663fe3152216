export interface Coordinate {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

// The shortest degree of latitude, so that bounds computed with it are never too small.
const MIN_METERS_PER_DEGREE = 110_574;

/** Returns bounds that contain the circle of `radiusM` around `center`. */
export function getBoundsAround(center: Coordinate, radiusM: number): Bounds {
  const latDelta = radiusM / MIN_METERS_PER_DEGREE;
  const lonDelta = latDelta / Math.cos((center.lat * Math.PI) / 180);
  return {
    south: center.lat - latDelta,
    west: center.lon - lonDelta,
    north: center.lat + latDelta,
    east: center.lon + lonDelta,
  };
}

export function isInBounds({ lat, lon }: Coordinate, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}
