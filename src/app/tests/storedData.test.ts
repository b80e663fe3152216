// The fixture is what the first release stores on a phone. It is never edited: a later format needs a migration
// that keeps these tests passing, and a fixture of its own.
import { createTestDevice, setOnline } from '../../../dev/jest/testDevice';
import { SESSION_STORE } from '../../features/account';
import { setUpHeadlessApps } from '../../features/account/tests/headlessApp';
import { ENTITLEMENT_CACHE, PAGE_QUOTA_STORE } from '../../features/billing/application/tokens';
import { loadHistory } from '../../features/building/application/history';
import { CATALOG_SERVICE } from '../../features/catalog';
import { loadOutlineTile } from '../../features/catalog/application/outlineTiles';
import { COST_PREFERENCES_STORE } from '../../features/costs/application/services';
import { RECENT_QUERIES_STORE } from '../../features/search/application/services';
import { SETTINGS_STORE } from '../../features/settings';
import { WATCHLIST_SERVICE } from '../../features/watchlist';
import { API_CLIENT } from '../../shared/api';
import deviceData from './fixtures/deviceData.v1.json';

const startApp = setUpHeadlessApps();

async function openStoredData() {
  const device = createTestDevice();
  // The store has not answered yet, so the cached entitlement is all that the app knows.
  jest.spyOn(device.billingService, 'currentEntitlement').mockReturnValue(new Promise(() => {}));
  device.clock.setTime('2027-01-10T09:00:00Z');
  device.keychain.secret = deviceData.keychain;
  await device.storage.setMany(deviceData.storage);
  setOnline(device, false);
  const container = await startApp(device);
  return { container, downloads: { apiClient: container.resolve(API_CLIENT), storage: device.storage } };
}

describe('data stored in format 1', () => {
  it('opens the catalog', async () => {
    const { catalog } = (await openStoredData()).container.resolve(CATALOG_SERVICE).store.getState();

    expect(catalog?.getBuildingFigures('way-3').map(figures => figures.rentAedYear)).toEqual([118_000, 168_000]);
  });

  it('opens the settings', async () => {
    expect((await openStoredData()).container.resolve(SETTINGS_STORE).getState()).toMatchObject({
      priceMode: 'BUY',
      bedroom: 'BR2',
      demoMode: false,
      language: 'en',
      lastSyncAt: '2027-01-10T08:00:00.000Z',
    });
  });

  it('opens the watchlist with its unsent changes', async () => {
    expect((await openStoredData()).container.resolve(WATCHLIST_SERVICE).store.getState()).toMatchObject({
      items: [
        { buildingId: 'way-1', buildingName: 'Test Tower 1', userId: 'account-1' },
        { buildingId: 'way-3', buildingName: 'Test Tower 3', userId: null },
      ],
      pendingRemovals: [{ buildingId: 'way-2', userId: 'account-1' }],
    });
  });

  it('opens the session', async () => {
    expect((await openStoredData()).container.resolve(SESSION_STORE).getState().account?.email).toBe(
      'tester@example.com',
    );
  });

  it('opens both entitlements', async () => {
    expect((await openStoredData()).container.resolve(ENTITLEMENT_CACHE).getState()).toMatchObject({
      storeEntitlement: { plan: 'PRO', period: 'MONTH' },
      accountEntitlement: { plan: 'PRO', period: 'MONTH' },
    });
  });

  it('opens the page quota', async () => {
    expect((await openStoredData()).container.resolve(PAGE_QUOTA_STORE).getState()).toEqual({
      dayKey: '2027-01-10',
      opened: ['way-1', 'way-2'],
    });
  });

  it('opens the edited cost assumptions', async () => {
    expect((await openStoredData()).container.resolve(COST_PREFERENCES_STORE).getState()).toEqual({
      edits: { DXB: { serviceChargeAedPerSqft: 20 }, 'way-1/BR2': { buyAed: 2_300_000 } },
      isFurnished: true,
    });
  });

  it('opens the recent searches', async () => {
    expect((await openStoredData()).container.resolve(RECENT_QUERIES_STORE).getState()).toEqual(['marina', 'برج']);
  });

  it('opens a cached outline tile', async () => {
    const { downloads } = await openStoredData();

    expect(await loadOutlineTile(downloads, 'abc123', { x: 21402, y: 14024 })).toMatchObject([{ id: 'way-1' }]);
  });

  it('opens a cached history', async () => {
    const { downloads } = await openStoredData();

    expect((await loadHistory(downloads, 'way-1', '2026-07-31/abc123')).building[0].points).toHaveLength(1);
  });
});
