import type { Point, Size } from './viewport';

// No marker is larger, so two boxes can overlap only if their centres are in the same or in adjacent buckets.
const BUCKET_WIDTH_PT = 168;
const BUCKET_HEIGHT_PT = 72;
const BUCKET_COLUMN_COUNT = 2 ** 21;
const NEIGHBOR_OFFSETS = [0, -1, 1].flatMap(row => [0, -1, 1].map(column => row * BUCKET_COLUMN_COUNT + column));

/** A rectangle by its centre, in points from the world's north-west corner. */
export type Box = Point & Size;

function getBucketId({ x, y }: Point): number {
  return Math.floor(y / BUCKET_HEIGHT_PT) * BUCKET_COLUMN_COUNT + Math.floor(x / BUCKET_WIDTH_PT);
}

/** The boxes of the markers that are already laid out. */
export class CollisionIndex<Item extends Box = Box> {
  private readonly buckets = new Map<number, Item[]>();

  add(item: Item): void {
    // Writes are far rarer than reads, so an item goes in every bucket from which it can be hit.
    const bucketId = getBucketId(item);
    for (const offset of NEIGHBOR_OFFSETS) {
      const bucket = this.buckets.get(bucketId + offset);
      if (bucket) {
        bucket.push(item);
      } else {
        this.buckets.set(bucketId + offset, [item]);
      }
    }
  }

  /** Returns false, and adds nothing, if `item` overlaps another. */
  addIfFree(item: Item): boolean {
    const isFree = !this.hasOverlap(item);
    if (isFree) {
      this.add(item);
    }
    return isFree;
  }

  hasOverlap(box: Box): boolean {
    const { x, y, width, height } = box;
    for (const item of this.buckets.get(getBucketId(box)) ?? []) {
      if (Math.abs(item.y - y) < (item.height + height) / 2 && Math.abs(item.x - x) < (item.width + width) / 2) {
        return true;
      }
    }
    return false;
  }

  /** Searches the adjacent buckets only, so it finds an item at least where `hasOverlap` does. */
  findNearest(point: Point): Item | undefined {
    const { x, y } = point;
    let nearestItem: Item | undefined;
    let nearestSquaredDistance = Infinity;
    for (const item of this.buckets.get(getBucketId(point)) ?? []) {
      const deltaX = item.x - x;
      const deltaY = item.y - y;
      const squaredDistance = deltaX * deltaX + deltaY * deltaY;
      if (squaredDistance < nearestSquaredDistance) {
        nearestItem = item;
        nearestSquaredDistance = squaredDistance;
      }
    }
    return nearestItem;
  }
}
