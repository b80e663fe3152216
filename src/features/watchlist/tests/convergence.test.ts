import fc from 'fast-check';

import { FakeAccountApi } from '../../../../dev/accountApi.fake';
import { createTestDevice, type TestDevice } from '../../../../dev/jest/testDevice';
import type { Container } from '../../../shared/di';
import { flushPromises, setUpHeadlessApps, signIn } from '../../account/tests/headlessApp';
import { WATCHLIST_SERVICE } from '../application/services';

const SEED = 20270110;
const RUN_COUNT = 60;
const DEVICE_CLOCKS = ['1970-01-02T00:00:00Z', '2027-01-10T00:00:00Z', '2099-01-01T00:00:00Z'];
const NETWORK_MODES = ['working', 'unreachable', 'droppingReplies', 'delayingReplies'] as const;

type NetworkMode = (typeof NETWORK_MODES)[number];

const startApp = setUpHeadlessApps();

/** One phone, behind a network that can fail before or after the server applies a request. */
class Phone {
  networkMode: NetworkMode = 'working';
  readonly removedItemIds: string[] = [];
  private readonly device: TestDevice = createTestDevice();
  private readonly delayedReplies: (() => void)[] = [];
  private container!: Container;

  constructor(server: FakeAccountApi, clockTime: string) {
    server.addRoutes(this.device.api);
    this.device.clock.setTime(clockTime);
    this.device.apiConfiguration.adapter = async config => {
      this.device.api.isReachable = this.networkMode !== 'unreachable';
      const response = await this.device.api.adapter(config);
      if (this.networkMode === 'droppingReplies') {
        throw new Error('The reply was lost');
      }
      if (this.networkMode === 'delayingReplies') {
        await new Promise<void>(resolve => this.delayedReplies.push(resolve));
      }
      return response;
    };
  }

  get service() {
    return this.container.resolve(WATCHLIST_SERVICE);
  }

  getItems() {
    return this.service.store.getState().items;
  }

  async restart(): Promise<Container> {
    this.delayedReplies.length = 0;
    return (this.container = await startApp(this.device));
  }

  deliverReplies(): void {
    this.delayedReplies.splice(0).forEach(resolve => resolve());
  }
}

const actionArbitrary = fc.record({
  type: fc.constantFrom('save', 'save', 'remove', 'sync', 'sync', 'deliverReplies', 'restart', ...NETWORK_MODES),
  phoneIndex: fc.nat(DEVICE_CLOCKS.length - 1),
  buildingId: fc.constantFrom('way-1', 'way-2', 'way-3', 'way-4'),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyAction(phone: Phone, { type, buildingId }: Action): Promise<void> {
  switch (type) {
    case 'save':
      return phone.service.addBuilding(buildingId, null);
    case 'remove':
      phone.removedItemIds.push(...phone.getItems().flatMap(item => (item.buildingId === buildingId ? [item.id] : [])));
      return phone.service.removeBuilding(buildingId);
    case 'sync':
      // Not awaited, because the reply can be delayed.
      void phone.service.sync();
      return;
    case 'deliverReplies':
      return phone.deliverReplies();
    case 'restart':
      await phone.restart();
      return;
    default:
      phone.networkMode = type;
  }
}

async function runActions(actions: Action[]): Promise<Phone[]> {
  const server = new FakeAccountApi();
  const phones = DEVICE_CLOCKS.map(clockTime => new Phone(server, clockTime));
  for (const phone of phones) {
    await signIn(await phone.restart());
  }
  for (const action of actions) {
    await applyAction(phones[action.phoneIndex], action);
    await flushPromises();
  }
  // The first round sends what is pending, and the second receives it.
  for (const phone of [...phones, ...phones]) {
    phone.networkMode = 'working';
    phone.deliverReplies();
    await phone.service.sync();
  }
  return phones;
}

function assertForRandomActions(check: (phones: Phone[], actions: Action[]) => void): Promise<void> {
  const property = fc.asyncProperty(fc.array(actionArbitrary, { maxLength: 60, size: 'max' }), async actions =>
    check(await runActions(actions), actions),
  );
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

describe('after random edits, outages, restarts and syncs on three phones', () => {
  it('every phone has the same list', () =>
    assertForRandomActions(([first, ...others]) => {
      expect(others.map(phone => phone.getItems())).toEqual([first.getItems(), first.getItems()]);
    }));

  it('no removed item is back', () =>
    assertForRandomActions(phones => {
      const removedItemIds = phones.flatMap(phone => phone.removedItemIds);

      expect(phones[0].getItems().filter(item => removedItemIds.includes(item.id))).toEqual([]);
    }));

  it('every building that was saved and never removed is there', () =>
    assertForRandomActions(([phone], actions) => {
      const getIds = (type: string) => actions.flatMap(action => (action.type === type ? [action.buildingId] : []));
      const expectedIds = getIds('save').filter(buildingId => !getIds('remove').includes(buildingId));

      expect(phone.getItems().map(item => item.buildingId)).toEqual(expect.arrayContaining(expectedIds));
    }));
});
