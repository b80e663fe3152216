import { TEST_LOGIN_EMAIL } from '../../../../dev/account.fake';
import { FAKE_EMAIL_CODE, type FakeWatchlist } from '../../../../dev/accountApi.fake';
import { createTestDevice, setOnline, type TestDevice } from '../../../../dev/jest/testDevice';
import { createBuilding, createSnapshot } from '../../../../dev/snapshot.fake';
import type { Container } from '../../../shared/di';
import { SESSION_SERVICE, SIGN_IN_SERVICE } from '../../account/application/services';
import { flushPromises, setUpHeadlessApps, signIn } from '../../account/tests/headlessApp';
import { CATALOG_SERVICE } from '../../catalog';
import { WATCHLIST_SERVICE } from '../application/services';

const startApp = setUpHeadlessApps();

let device: TestDevice;
let container: Container;
let server: FakeWatchlist;

const getService = () => container.resolve(WATCHLIST_SERVICE);
const getItems = () => getService().store.getState().items;
const getBuildingIds = () => getItems().map(item => item.buildingId);
const signOut = () => container.resolve(SESSION_SERVICE).signOut();

async function save(buildingId: string): Promise<void> {
  await getService().addBuilding(buildingId, null);
  await flushPromises();
}

async function remove(buildingId: string): Promise<void> {
  await getService().removeBuilding(buildingId);
  await flushPromises();
}

/** Starts a sync whose reply is computed now and delivered by the returned function. */
async function startDelayedSync(): Promise<() => Promise<void>> {
  let deliverReply = () => {};
  const delivery = new Promise<void>(resolve => (deliverReply = resolve));
  const reply = { data: { items: server.getItems() } };
  device.api.addRoute('GET', '/watchlist', () => delivery.then(() => reply));
  void getService().sync();
  await flushPromises();
  return () => {
    deliverReply();
    return flushPromises();
  };
}

beforeEach(async () => {
  device = createTestDevice();
  server = device.accountApi.findOrCreateUser(TEST_LOGIN_EMAIL).watchlist;
  server.addBuildings('way-1');
  container = await startApp(device);
  await signIn(container);
});

describe('while signed in', () => {
  it('sends a save', async () => {
    await save('way-2');

    expect(server.getBuildingIds()).toEqual(['way-1', 'way-2']);
  });

  it('sends a removal', async () => {
    await remove('way-1');

    expect(server.getBuildingIds()).toEqual([]);
  });

  it("shows another device's change on its event", async () => {
    server.removeBuilding('way-1');

    device.eventStreams.sendEvent('watchlist_changed');

    await flushPromises();
    expect(getBuildingIds()).toEqual([]);
  });

  it('keeps the same list object when a reply changes nothing', async () => {
    const items = getItems();

    await getService().sync();

    expect(getItems()).toBe(items);
  });

  it('keeps the name of a synced building that leaves the snapshot', async () => {
    device.api.snapshot = createSnapshot({ asOf: '2027-01-09', buildings: [createBuilding({ id: 'way-9' })] });

    await container.resolve(CATALOG_SERVICE).refresh();
    await getService().sync();

    expect(getItems()).toMatchObject([{ buildingId: 'way-1', buildingName: 'Test Tower 1' }]);
  });

  it('keeps the list when the reply is not a watchlist', async () => {
    device.api.addRoute('GET', '/watchlist', () => ({ data: '<html>Wi-Fi sign-in</html>' }));

    await getService().sync();

    expect(getBuildingIds()).toEqual(['way-1']);
  });
});

describe('during an outage', () => {
  it('queues saves and removals across a restart', async () => {
    setOnline(device, false);
    await save('way-2');
    await remove('way-1');
    container = await startApp(device);

    setOnline(device, true);

    await flushPromises();
    expect(server.getBuildingIds()).toEqual(['way-2']);
  });

  it('retries without a change of network status', async () => {
    device.api.isReachable = false;
    await save('way-2');
    device.api.isReachable = true;

    await jest.advanceTimersByTimeAsync(2000);

    expect(server.getBuildingIds()).toContain('way-2');
  });
});

describe('during a sync', () => {
  it('keeps a save', async () => {
    const deliverReply = await startDelayedSync();

    await save('way-2');
    await deliverReply();

    expect(getBuildingIds()).toEqual(['way-1', 'way-2']);
    expect(server.getBuildingIds()).toEqual(['way-1', 'way-2']);
  });

  it('never shows a removed building again', async () => {
    const deliverReply = await startDelayedSync();
    await remove('way-1');
    const itemCounts: number[] = [];
    getService().store.subscribe(state => itemCounts.push(state.items.length));

    await deliverReply();

    expect(itemCounts).toEqual([0]);
  });

  it('ignores the reply after a sign-out', async () => {
    server.addBuildings('way-2');
    const deliverReply = await startDelayedSync();

    await signOut();
    await deliverReply();

    expect(getBuildingIds()).toEqual(['way-1']);
  });
});

describe('after sign-out', () => {
  it('keeps a local copy', async () => {
    await signOut();

    container = await startApp(device);

    expect(getItems()).toMatchObject([{ buildingId: 'way-1', userId: null }]);
  });

  it('does not restore a building that another device removed', async () => {
    await signOut();
    server.removeBuilding('way-1');

    await signIn(container);

    expect([getBuildingIds(), server.getBuildingIds()]).toEqual([[], []]);
  });

  it('removes from the local copy only, not from the account', async () => {
    await signOut();
    await remove('way-1');

    await signIn(container);

    expect(getBuildingIds()).toEqual(['way-1']);
  });

  it('sends a removal that was pending, at the next sign-in to that account', async () => {
    device.api.isReachable = false;
    await remove('way-1');
    await signOut();
    device.api.isReachable = true;

    await signIn(container);

    expect(server.getBuildingIds()).toEqual([]);
  });

  it('merges the local copy into another account', async () => {
    await signOut();

    await container.resolve(SIGN_IN_SERVICE).signInWithCode('other@example.com', FAKE_EMAIL_CODE);

    await flushPromises();
    expect(device.accountApi.findOrCreateUser('other@example.com').watchlist.getBuildingIds()).toEqual(['way-1']);
  });
});
