import type { FakeOptions } from '../../dev/fakeOptions';
import type { Building } from '../../src/features/catalog';
import { createFocusCamera, type MapCamera, MAX_ZOOM } from '../../src/features/map/domain/viewport';
import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { expect } from '../support/fixtures';

const DUBAI_MARINA: MapCamera = { center: { lat: 25.081, lon: 55.1415 }, zoom: 14.4 };

async function openMap(app: AppDriver, options?: FakeOptions): Promise<void> {
  await app.launch(options);
  await app.openTab('Map');
  await expect(app.page.getByTestId(/^map-cluster-/).first()).toBeVisible();
}

async function moveCamera(app: AppDriver, camera: MapCamera): Promise<void> {
  await app.page.evaluate(target => window.fakes.mapRenderer.moveCamera(target), camera);
  await expect(app.page.getByTestId(/^map-(marker|dot)-/).first()).toBeAttached();
  await expect(app.page.getByTestId('map-base')).toBeAttached();
}

/** Opens the summary of the first building that `isMatch` accepts, and leaves the map at `zoom`. */
async function openSummary(app: AppDriver, isMatch: (building: Building) => boolean, zoom: number): Promise<void> {
  const building = (await app.fetchSnapshot()).buildings.find(isMatch)!;
  await moveCamera(app, { center: building, zoom: MAX_ZOOM });
  await app.page.getByTestId(new RegExp(`^map-(marker|dot)-${building.id}$`)).click();
  await moveCamera(app, createFocusCamera(building, zoom));
  await expect(app.getButton(app.t('map:summary.openFullPage'))).toBeVisible();
}

async function selectTwoBedrooms(app: AppDriver): Promise<void> {
  await app.page.getByTestId('map-screen').getByTestId('bedroom-chip').click();
  await app.chooseOption(app.t('settings:bedrooms.BR2'));
}

captureState('map-clusters', app => openMap(app));

captureState('map-markers', async app => {
  await openMap(app);
  await moveCamera(app, DUBAI_MARINA);
});

captureState('map-summary', async app => {
  await openMap(app);
  await selectTwoBedrooms(app);
  await openSummary(app, building => building.name === 'Marina Terrace', 14.5);
});

captureState('map-outlines', async app => {
  await openMap(app);
  await openSummary(app, building => building.name === 'Princess Tower', 16.5);
  await expect(app.page.getByTestId('map-outlines')).toBeAttached();
});

captureState('map-summary-no-price', async app => {
  await openMap(app);
  await openSummary(app, building => building.emirate === 'RAK', 16);
});

captureState('map-emirate-without-prices', async app => {
  await openMap(app);
  await app.page.getByTestId('map-emirate-RAK').click();
  await expect(app.page.getByTestId('map-missing-records')).toBeVisible();
});

captureState('map-offline', async app => {
  await openMap(app);
  await app.page.context().setOffline(true);
  await expect(app.getText(new RegExp(app.t('catalog:offline', { date: '.+' })))).toBeVisible();
});

captureState('map-my-location', async app => {
  await openMap(app);
  await app.getButton(app.t('map:location.show')).click();
  await expect(app.page.getByTestId('map-user-position')).toBeVisible();
});

captureState('map-location-refused', async app => {
  await openMap(app, { locationPermission: 'blocked' });
  await app.getButton(app.t('map:location.show')).click();
  await expect(app.getText(app.t('map:location.PERMISSION_REFUSED'))).toBeVisible();
});
