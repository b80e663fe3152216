export interface WatchItem {
  id: string;
  userId: string | null;
  buildingId: string;
  addedAt: string;
  /** Shown when the building has left the snapshot. */
  buildingName: string | null;
}
