import type { FakeOptions } from '../../dev/fakeOptions';
import type { StatusCardName } from '../../src/features/ar/components/StatusCard';
import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { expect } from '../support/fixtures';

const DOWNTOWN = { lat: '25.196', lon: '55.2745' };

function captureStatusCard(stateName: string, cardName: StatusCardName, options: FakeOptions): void {
  captureState(stateName, async app => {
    await app.launch(options);
    await expect(app.getText(app.t(`ar:status.${cardName}.title`))).toBeVisible();
  });
}

async function launchWithLabels(app: AppDriver, options: FakeOptions): Promise<void> {
  await app.launch(options);
  await expect(app.page.getByTestId(/^ar-label-/).first()).toBeVisible();
}

captureStatusCard('ar-permission-explanation', 'permissionExplanation', {});
captureStatusCard('ar-camera-blocked', 'cameraBlocked', { cameraPermission: 'blocked' });
captureStatusCard('ar-location-needed', 'locationBlocked', { ...DOWNTOWN, locationPermission: 'blocked' });
captureStatusCard('ar-location-unavailable', 'locationUnavailable', { ...DOWNTOWN, position: 'unavailable' });
captureStatusCard('ar-approximate-location', 'approximateLocation', { ...DOWNTOWN, positionAccuracy: '2000' });
captureStatusCard('ar-locating', 'locating', { ...DOWNTOWN, position: 'pending' });
captureStatusCard('ar-outside-uae', 'outsideUae', { lat: '51.507', lon: '-0.128' });
captureStatusCard('ar-calibrating', 'calibrating', { ...DOWNTOWN, compassAccuracy: '40' });
captureStatusCard('ar-no-compass', 'noCompass', { ...DOWNTOWN, compass: 'none' });
captureStatusCard('ar-nothing-in-range', 'nothingInRange', { lat: '24.6', lon: '55.3' });

captureState('ar-live', app => launchWithLabels(app, DOWNTOWN));

captureState('ar-demo', app => launchWithLabels(app, { demoMode: 'true' }));

captureState('ar-nothing-in-view', async app => {
  await app.launch({ ...DOWNTOWN, pitch: '-50' });
  await expect(app.getText(app.t('ar:hints.turn'))).toBeVisible();
});

captureState('ar-hidden-towers', async app => {
  await launchWithLabels(app, { demoMode: 'true' });
  await app.page.getByTestId('ar-remainder-chip').click();
  await expect(app.getButton(new RegExp(app.t('ar:list.occluded'))).first()).toBeVisible();
});

captureState('ar-aligning', async app => {
  await launchWithLabels(app, { ...DOWNTOWN, compassError: '2' });
  await app.getButton(app.t('ar:align.start')).click();
  await expect(app.getText(app.t('ar:align.help'))).toBeVisible();
});

captureState('ar-building-list', async app => {
  await launchWithLabels(app, { demoMode: 'true' });
  await app.getButton(app.t('ar:list.title')).click();
  await expect(app.page.getByTestId(/^building-row-/).first()).toBeVisible();
});
