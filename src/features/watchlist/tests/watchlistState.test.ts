import type { WatchItem } from '../domain/watchItem';
import {
  addItem,
  applyServerItems,
  EMPTY_WATCHLIST,
  MAX_BATCH_SIZE,
  removeItem,
  selectPendingChanges,
} from '../domain/watchlistState';

const USER_ID = 'account-1';
const NO_CHANGES = { items: [], removedItemIds: [] };

function createItem(id: string, buildingId = `way-${id}`): WatchItem {
  return { id, userId: null, buildingId, addedAt: '2027-01-10T08:00:00Z', buildingName: null };
}

const oversizedList = Array.from({ length: MAX_BATCH_SIZE + 1 }, (_, index) => createItem(String(index)));

it('ignores a second save of a building', () => {
  const state = addItem(EMPTY_WATCHLIST, createItem('a', 'way-1'));

  expect(addItem(state, createItem('b', 'way-1'))).toBe(state);
});

it('leaves the saves beyond one batch for the next request', () => {
  const state = { ...EMPTY_WATCHLIST, items: oversizedList };
  const firstBatch = selectPendingChanges(state, USER_ID);

  const nextState = applyServerItems(state, USER_ID, firstBatch, firstBatch.items);

  expect(selectPendingChanges(nextState, USER_ID).items.map(item => item.id)).toEqual([String(MAX_BATCH_SIZE)]);
});

it('sends no save before the last batch of removals', () => {
  const pendingRemovals = oversizedList.map(({ id, buildingId }) => ({ itemId: id, buildingId, userId: USER_ID }));

  expect(selectPendingChanges({ items: [createItem('a')], pendingRemovals }, USER_ID).items).toEqual([]);
});

it("does not send one account's removal to another", () => {
  const state = removeItem(addItem(EMPTY_WATCHLIST, createItem('a', 'way-1')), 'way-1', USER_ID);

  expect(selectPendingChanges(state, 'account-2')).toEqual(NO_CHANGES);
});

it("hides another device's item for a building whose removal is pending", () => {
  const state = removeItem(addItem(EMPTY_WATCHLIST, createItem('a', 'way-1')), 'way-1', USER_ID);

  expect(applyServerItems(state, USER_ID, NO_CHANGES, [createItem('b', 'way-1')]).items).toEqual([]);
});
