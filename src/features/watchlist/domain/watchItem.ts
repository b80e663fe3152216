import * as v from 'valibot';

export const watchItemSchema = v.object({
  id: v.string(),
  /** The account that is known to hold this item, or null while it is on this device only. */
  userId: v.nullable(v.string()),
  buildingId: v.string(),
  addedAt: v.string(),
  /** Shown when the building has left the snapshot. */
  buildingName: v.nullable(v.string()),
});

export type WatchItem = v.InferOutput<typeof watchItemSchema>;
