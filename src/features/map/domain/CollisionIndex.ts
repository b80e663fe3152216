import type { Point, Size } from './viewport';

// No marker is larger, so two boxes can overlap only if their centres are in the same or in adjacent buckets.
const BUCKET_SIZE_PT = 192;
const BUCKET_COLUMN_COUNT = 2 ** 20;
const NEIGHBOR_OFFSETS = [0, -1, 1].flatMap(row => [0, -1, 1].map(column => row * BUCKET_COLUMN_COUNT + column));

/** A rectangle by its centre, in points from the world's north-west corner. */
export type Box = Point & Size;

function getBucketId({ x, y }: Point): number {
  return Math.floor(y / BUCKET_SIZE_PT) * BUCKET_COLUMN_COUNT + Math.floor(x / BUCKET_SIZE_PT);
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

  /** Returns the earliest added item that overlaps `box`. */
  findOverlap(box: Box): Item | undefined {
    return this.buckets
      .get(getBucketId(box))
      ?.find(
        item =>
          Math.abs(item.x - box.x) * 2 < item.width + box.width &&
          Math.abs(item.y - box.y) * 2 < item.height + box.height,
      );
  }
}
