import { createTestDevice, setOnline, type TestDevice } from '../../../../dev/jest/testDevice';
import { createSnapshot } from '../../../../dev/snapshot.fake';
import { createContainer } from '../../../app/container';
import { SETTINGS_STORE } from '../../settings';
import { CATALOG_SERVICE, refreshCatalogInBackground, startCatalog } from '../application/services';

const FIRST_SYNC_TIME = '2026-08-01T00:00:00.000Z';
const AFTER_23_HOURS = '2026-08-01T23:00:00.000Z';
const AFTER_25_HOURS = '2026-08-02T01:00:00.000Z';
const NEWER_SNAPSHOT = createSnapshot({ asOf: '2026-08-01' });

async function startOn(device: TestDevice) {
  const container = createContainer(device);
  await startCatalog(container);
  await jest.runAllTimersAsync();
  return {
    getState: () => container.resolve(CATALOG_SERVICE).store.getState(),
    getLastSyncAt: () => container.resolve(SETTINGS_STORE).getState().lastSyncAt,
  };
}

async function createSyncedDevice() {
  const device = createTestDevice();
  device.clock.setTime(FIRST_SYNC_TIME);
  await refreshCatalogInBackground(createContainer(device));
  device.api.requests.length = 0;
  return device;
}

async function resumeAt(device: TestDevice, isoTime: string) {
  device.appLifecycle.setState({ isForeground: false });
  device.clock.setTime(isoTime);
  device.appLifecycle.setState({ isForeground: true });
  await jest.runAllTimersAsync();
}

describe('catalog refresh', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('makes no request at launch when the snapshot is under 24 h old', async () => {
    const device = await createSyncedDevice();
    device.clock.setTime(AFTER_23_HOURS);

    await startOn(device);

    expect(device.api.requests).toEqual([]);
  });

  it('replaces a snapshot over 24 h old at launch', async () => {
    const device = await createSyncedDevice();
    device.api.snapshot = NEWER_SNAPSHOT;
    device.clock.setTime(AFTER_25_HOURS);

    const app = await startOn(device);

    expect(app.getState().catalog?.asOf).toBe('2026-08-01');
  });

  it('makes one conditional request when the app resumes with a 25-hour-old snapshot', async () => {
    const device = await createSyncedDevice();
    await startOn(device);

    await resumeAt(device, AFTER_25_HOURS);

    expect(device.api.requests.map(request => request.headers.get('If-None-Match'))).toEqual(['"2026-07-31"']);
  });

  it('moves lastSyncAt and not the data date after a 304', async () => {
    const device = await createSyncedDevice();
    const app = await startOn(device);

    await resumeAt(device, AFTER_25_HOURS);

    expect([app.getLastSyncAt(), app.getState().catalog?.asOf]).toEqual([AFTER_25_HOURS, '2026-07-31']);
  });

  it('refreshes when the clock was set back before the last sync', async () => {
    const device = await createSyncedDevice();
    await startOn(device);

    await resumeAt(device, '2025-01-01T00:00:00Z');

    expect(device.api.requests).toHaveLength(1);
  });

  it('refreshes in the background task', async () => {
    const device = await createSyncedDevice();
    const app = await startOn(device);
    device.api.snapshot = NEWER_SNAPSHOT;
    device.clock.setTime(AFTER_25_HOURS);

    await device.backgroundTasks.task?.();

    expect(app.getState().catalog?.asOf).toBe('2026-08-01');
  });

  it.each([
    ["a captive portal's page", { data: '<html>Sign in to Wi-Fi</html>' }],
    ['a cut-off body', { data: JSON.stringify(NEWER_SNAPSHOT).slice(0, 2000) }],
    ['an unknown schemaVersion', { data: { ...NEWER_SNAPSHOT, schemaVersion: 2 } }],
    ['a persistent 503', { status: 503 }],
  ])('keeps the cached snapshot after %s', async (_description, response) => {
    const device = await createSyncedDevice();
    device.api.addRoute('GET', '/snapshot', () => response);
    device.clock.setTime(AFTER_25_HOURS);

    const app = await startOn(device);

    expect(app.getState()).toMatchObject({ catalog: { asOf: '2026-07-31' }, hasRefreshFailed: true });
  });

  it('accepts a snapshot with fields that it does not know', async () => {
    const device = createTestDevice();
    device.api.addRoute('GET', '/snapshot', () => ({ data: { ...NEWER_SNAPSHOT, futureField: true } }));

    expect((await startOn(device)).getState().catalog?.asOf).toBe('2026-08-01');
  });

  it('opens the previous snapshot after an interrupted write', async () => {
    const device = await createSyncedDevice();
    device.api.snapshot = NEWER_SNAPSHOT;
    device.clock.setTime(AFTER_25_HOURS);
    device.storage.remainingWriteCount = 1;
    await startOn(device);
    setOnline(device, false);

    const restartedApp = await startOn(device);

    expect(restartedApp.getState().catalog?.asOf).toBe('2026-07-31');
  });

  it('downloads unconditionally when the stored snapshot is corrupt', async () => {
    const device = await createSyncedDevice();
    device.storage.entries.set('snapshot/0/0', 'corrupt');

    const app = await startOn(device);

    expect(app.getState().catalog?.asOf).toBe('2026-07-31');
  });
});
