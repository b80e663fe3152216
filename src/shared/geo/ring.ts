/** An offset from an origin. */
export interface LocalPoint {
  east: number;
  north: number;
}

/** The even-odd rule. */
export function isOriginInRing(ring: LocalPoint[]): boolean {
  let isInside = false;
  let start = ring[ring.length - 1];
  for (const end of ring) {
    const isCrossingAxis = start.north > 0 !== end.north > 0;
    if (isCrossingAxis && start.east - (start.north * (end.east - start.east)) / (end.north - start.north) > 0) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}
