import type { Bounds, Coordinate } from './coordinates';

/** A Web Mercator position from 0 to 1, with x growing eastward and y southward. */
export interface MercatorPoint {
  x: number;
  y: number;
}

export interface TileIndex {
  x: number;
  y: number;
}

export function projectToMercator({ lat, lon }: Coordinate): MercatorPoint {
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): Coordinate {
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lon: (x - 0.5) * 360 };
}

export function listTilesInBounds(bounds: Bounds, zoom: number): TileIndex[] {
  const tileCount = 2 ** zoom;
  const northWest = projectToMercator({ lat: bounds.north, lon: bounds.west });
  const southEast = projectToMercator({ lat: bounds.south, lon: bounds.east });
  const tiles: TileIndex[] = [];
  for (let x = Math.floor(northWest.x * tileCount); x <= southEast.x * tileCount; x++) {
    for (let y = Math.floor(northWest.y * tileCount); y <= southEast.y * tileCount; y++) {
      tiles.push({ x, y });
    }
  }
  return tiles;
}
