import { createTestDevice, setOnline, type TestDevice } from '../../../../dev/jest/testDevice';
import type { Container } from '../../../shared/di';
import { SERVER_EVENTS, SESSION_SERVICE, SESSION_STORE } from '../application/services';
import { setUpHeadlessApps, signIn } from './headlessApp';

const startApp = setUpHeadlessApps();

let device: TestDevice;
let container: Container;

beforeEach(async () => {
  device = createTestDevice();
  container = await startApp(device);
  await signIn(container);
});

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

const getStreamCount = () => device.eventStreams.openRequests.size;

async function measureReconnectSeconds(): Promise<number> {
  let seconds = 0;
  device.eventStreams.sendError(503);
  while (getStreamCount() === 0) {
    await jest.advanceTimersByTimeAsync(1000);
    seconds += 1;
  }
  return seconds;
}

describe('the event stream', () => {
  it("opens with the session's token", () => {
    const [token] = device.accountApi.usersByToken.keys();

    expect([...device.eventStreams.openRequests]).toMatchObject([
      { url: 'https://api.burjlens.example/events', headers: { Authorization: `Bearer ${token}` } },
    ]);
  });

  it.each([
    ['in the background', () => device.appLifecycle.setState({ isForeground: false })],
    ['offline', () => setOnline(device, false)],
    ['after sign-out', () => container.resolve(SESSION_SERVICE).signOut()],
  ])('is closed %s', async (_condition, changeCondition) => {
    await changeCondition();

    await jest.advanceTimersByTimeAsync(120_000);
    expect(getStreamCount()).toBe(0);
  });

  it('opens again in the foreground', () => {
    device.appLifecycle.setState({ isForeground: false });

    device.appLifecycle.setState({ isForeground: true });

    expect(getStreamCount()).toBe(1);
  });

  it('reconnects with a delay that doubles up to a limit', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const delays = [];

    for (let failure = 0; failure < 7; failure++) {
      delays.push(await measureReconnectSeconds());
    }

    expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  it('resets the delay once it is open', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    await measureReconnectSeconds();

    device.eventStreams.sendEvent('ready');

    expect(await measureReconnectSeconds()).toBe(1);
  });

  it('is replaced when pings stop', async () => {
    const [silentRequest] = device.eventStreams.openRequests;

    await jest.advanceTimersByTimeAsync(55_000);

    expect([getStreamCount(), device.eventStreams.openRequests.has(silentRequest)]).toEqual([1, false]);
  });

  it.each([
    ['session_revoked', () => device.eventStreams.sendEvent('session_revoked')],
    ['a 401', () => device.eventStreams.sendError(401)],
  ])('drops the session on %s', (_cause, rejectSession) => {
    rejectSession();

    expect([container.resolve(SESSION_STORE).getState().account, getStreamCount()]).toEqual([null, 0]);
  });
});

describe('a listener', () => {
  it.each([
    ['entitlement_changed', 1],
    ['ready', 1],
    ['watchlist_changed', 0],
    ['ping', 0],
  ] as const)('of entitlement_changed gets %s %i times', (name, expectedCount) => {
    const listener = jest.fn();
    container.resolve(SERVER_EVENTS).subscribe('entitlement_changed', listener);

    device.eventStreams.sendEvent(name);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('a published snapshot', () => {
  it('is requested after 2 to 30 seconds', async () => {
    device.api.requests.length = 0;

    device.eventStreams.sendEvent('snapshot_published');

    await jest.advanceTimersByTimeAsync(1999);
    expect(device.api.getRequests('/snapshot')).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(28_001);
    expect(device.api.getRequests('/snapshot')).toHaveLength(1);
  });
});
