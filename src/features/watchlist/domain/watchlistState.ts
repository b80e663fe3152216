import * as v from 'valibot';

import { type WatchItem, watchItemSchema } from './watchItem';

/** Half of the server's limit for each list, which keeps a request well under its limit of 2 MB. */
export const MAX_BATCH_SIZE = 5000;

const pendingRemovalSchema = v.object({ itemId: v.string(), buildingId: v.string(), userId: v.string() });

export const watchlistStateSchema = v.object({
  /** One per building. */
  items: v.array(watchItemSchema),
  pendingRemovals: v.array(pendingRemovalSchema),
});

export type WatchlistState = v.InferOutput<typeof watchlistStateSchema>;
export type ServerItem = Pick<WatchItem, 'id' | 'buildingId' | 'addedAt'>;

export interface WatchlistChanges {
  items: ServerItem[];
  removedItemIds: string[];
}

export const EMPTY_WATCHLIST: WatchlistState = { items: [], pendingRemovals: [] };

export function addItem(state: WatchlistState, item: WatchItem): WatchlistState {
  const isSaved = state.items.some(({ buildingId }) => buildingId === item.buildingId);
  return isSaved ? state : { ...state, items: [...state.items, item] };
}

/** Without `userId` only this device's copy changes, so clearing a signed-out phone does not empty an account. */
export function removeItem(state: WatchlistState, buildingId: string, userId: string | null): WatchlistState {
  const item = state.items.find(candidate => candidate.buildingId === buildingId);
  const removals = item && userId ? [{ itemId: item.id, buildingId, userId }] : [];
  return {
    items: state.items.filter(candidate => candidate !== item),
    pendingRemovals: [...state.pendingRemovals, ...removals],
  };
}

/** Turns the items into a local copy. Pending removals wait for their account's next sign-in. */
export function detachFromAccount(state: WatchlistState): WatchlistState {
  return { ...state, items: state.items.map(item => ({ ...item, userId: null })) };
}

export function hasPendingChanges({ items, pendingRemovals }: WatchlistState, userId: string): boolean {
  return items.some(item => item.userId !== userId) || pendingRemovals.some(removal => removal.userId === userId);
}

/** Returns the next batch to send. Saves wait for all removals, because a later removal would undo a new save. */
export function selectPendingChanges(state: WatchlistState, userId: string): WatchlistChanges {
  const removals = state.pendingRemovals.filter(removal => removal.userId === userId);
  const items = removals.length > MAX_BATCH_SIZE ? [] : state.items.filter(item => item.userId !== userId);
  return {
    items: items.slice(0, MAX_BATCH_SIZE).map(({ id, buildingId, addedAt }) => ({ id, buildingId, addedAt })),
    removedItemIds: removals.slice(0, MAX_BATCH_SIZE).map(removal => removal.itemId),
  };
}

/** Takes the server's list, and applies to it every change that was not in `sentChanges`. */
export function applyServerItems(
  state: WatchlistState,
  userId: string,
  sentChanges: WatchlistChanges,
  serverItems: ServerItem[],
): WatchlistState {
  const sentItemIds = new Set(sentChanges.items.map(item => item.id));
  const sentRemovalIds = new Set(sentChanges.removedItemIds);
  const pendingItems = state.items.filter(item => item.userId !== userId && !sentItemIds.has(item.id));
  const pendingRemovals = state.pendingRemovals.filter(
    removal => removal.userId !== userId || !sentRemovalIds.has(removal.itemId),
  );
  const pendingBuildingIds = new Set(
    [...pendingItems, ...pendingRemovals.filter(removal => removal.userId === userId)].map(entry => entry.buildingId),
  );
  const names = new Map(state.items.map(item => [item.buildingId, item.buildingName]));
  const syncedItems = serverItems
    .filter(item => !pendingBuildingIds.has(item.buildingId))
    .map(({ id, buildingId, addedAt }) => ({
      id,
      userId,
      buildingId,
      addedAt,
      buildingName: names.get(buildingId) ?? null,
    }));
  return { items: [...syncedItems, ...pendingItems], pendingRemovals };
}

/** The server stores no names. An item keeps its last known name when `findName` no longer has one. */
export function updateBuildingNames(
  state: WatchlistState,
  findName: (buildingId: string) => string | null | undefined,
): WatchlistState {
  const items = state.items.map(item => ({ ...item, buildingName: findName(item.buildingId) ?? item.buildingName }));
  return { ...state, items };
}
