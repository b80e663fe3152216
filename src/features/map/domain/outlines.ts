import { type Bounds, type Coordinate, isInBounds } from '../../../shared/geo';
import type { Outline } from '../../catalog';

/** Each polygon is a native view, and a dense district has over 1,000 in view at street zoom. */
export const MAX_OUTLINE_COUNT = 250;

export function listVertices({ ring }: Outline): Coordinate[] {
  return Array.from({ length: ring.length / 2 }, (_, index) => ({ lon: ring[index * 2], lat: ring[index * 2 + 1] }));
}

/** Returns the outlines with a vertex in `bounds`. Above the limit, listed buildings come first, then tall ones. */
export function selectOutlines(outlines: Outline[], bounds: Bounds, isListed: (id: string) => boolean): Outline[] {
  return outlines
    .filter(outline => listVertices(outline).some(vertex => isInBounds(vertex, bounds)))
    .sort(
      (first, second) =>
        Number(isListed(second.id)) - Number(isListed(first.id)) || (second.heightM ?? 0) - (first.heightM ?? 0),
    )
    .slice(0, MAX_OUTLINE_COUNT);
}
