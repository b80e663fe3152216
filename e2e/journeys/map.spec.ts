import type { Locator } from '@playwright/test';

import type { MapCamera } from '../../src/features/map/domain/viewport';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const DUBAI_MARINA: MapCamera = { center: { lat: 25.08, lon: 55.141 }, zoom: 14.5 };

async function openMap(app: AppDriver, camera?: MapCamera): Promise<void> {
  await app.launch();
  await app.openTab('Map');
  await expect(app.page.getByTestId(/^map-cluster-/).first()).toBeVisible();
  if (camera) {
    await app.page.evaluate(target => window.fakes.mapRenderer.moveCamera(target), camera);
    await expect(app.page.getByTestId(/^map-cluster-/)).toHaveCount(0);
  }
}

function getCamera(app: AppDriver): Promise<MapCamera> {
  return app.page.evaluate(() => window.fakes.mapRenderer.camera.getState());
}

/** Returns the marker nearest to the middle of the screen, which no control covers. */
async function findCentralMarker(app: AppDriver, kind: 'marker' | 'cluster'): Promise<Locator> {
  const testId = await app.page.getByTestId(new RegExp(`^map-${kind}-`)).evaluateAll(markers => {
    const getDistance = (marker: Element) => {
      const { x, y, width } = marker.getBoundingClientRect();
      return Math.hypot(x + width / 2 - innerWidth / 2, y - innerHeight * 0.4);
    };
    return markers.sort((first, second) => getDistance(first) - getDistance(second))[0].dataset.testid!;
  });
  return app.page.getByTestId(testId);
}

/** Returns the labels of the markers whose drawn shape overlaps another's. */
function listOverlappingMarkers(app: AppDriver): Promise<(string | null)[]> {
  return app.page.getByTestId(/^map-(marker|cluster|dot)-/).evaluateAll(markers => {
    const shapes = markers.map(marker => marker.firstElementChild!.firstElementChild!.getBoundingClientRect());
    const hasOverlap = (box: DOMRect) =>
      shapes.some(
        other =>
          other !== box &&
          other.left < box.right &&
          box.left < other.right &&
          other.top < box.bottom &&
          box.top < other.bottom,
      );
    return markers.filter((_, index) => hasOverlap(shapes[index])).map(marker => marker.ariaLabel);
  });
}

test('a tenant saves a 2BR from the map and opens its page', async ({ app }) => {
  await openMap(app, DUBAI_MARINA);
  await app.page.getByTestId('map-screen').getByTestId('bedroom-chip').click();
  await app.chooseOption('2BR');
  const marker = await findCentralMarker(app, 'marker');
  const buildingId = (await marker.getAttribute('data-testid'))!.replace('map-marker-', '');

  await marker.tap();
  const summary = app.page.getByTestId('map-summary');
  await expect(summary).toContainText('2BR');
  await summary.getByTestId(`save-${buildingId}`).click();
  await app.getButton('Open full page').click();

  await expect(app.page.getByTestId('building-screen').getByTestId('save-button')).toHaveText(
    app.t('watchlist:unsave'),
  );
});

test('the map pans by touch while the summary is open', async ({ app }) => {
  await openMap(app, DUBAI_MARINA);
  const marker = await findCentralMarker(app, 'marker');
  await marker.tap();
  await expect(app.getButton('Open full page')).toBeInViewport({ ratio: 1 });
  const { center } = await getCamera(app);

  await app.swipe(marker, -80);

  await expect.poll(async () => (await getCamera(app)).center.lon).toBeGreaterThan(center.lon);
  await expect(app.page.getByTestId('map-summary')).toBeVisible();
});

test('the summary closes with a swipe down, and opens again', async ({ app }) => {
  await openMap(app, DUBAI_MARINA);
  const marker = await findCentralMarker(app, 'marker');
  const summary = app.page.getByTestId('map-summary');
  await marker.tap();
  await expect(app.getButton('Open full page')).toBeInViewport({ ratio: 1 });

  await app.swipe(summary.getByRole('heading'), 0, 220);
  await expect(summary).toHaveCount(0);
  await marker.tap();

  await expect(app.getButton('Open full page')).toBeInViewport({ ratio: 1 });
});

test('the summary stays open for a marker tapped while it was closing', async ({ app }) => {
  await openMap(app, DUBAI_MARINA);
  const marker = await findCentralMarker(app, 'marker');
  await marker.tap();
  await expect(app.getButton('Open full page')).toBeInViewport({ ratio: 1 });

  await app.getButton('Close').dispatchEvent('click');
  await marker.dispatchEvent('click');

  await app.getButton('Open full page').click();
  await expect(app.page.getByTestId('building-screen')).toBeVisible();
});

test('a mouse drag that starts on a cluster pans the map without opening the cluster', async ({ app }) => {
  await openMap(app);
  const initialCamera = await getCamera(app);
  await (await findCentralMarker(app, 'cluster')).hover();

  await app.page.mouse.down();
  await app.page.mouse.move(380, 400, { steps: 5 });
  await app.page.mouse.up();

  await expect.poll(async () => (await getCamera(app)).center.lon).toBeLessThan(initialCamera.center.lon);
  expect((await getCamera(app)).zoom).toBe(initialCamera.zoom);
});

test('the wheel zooms the map', async ({ app }) => {
  await openMap(app);
  const { zoom } = await getCamera(app);
  await app.page.mouse.move(195, 400);

  await app.page.mouse.wheel(0, -240);

  await expect.poll(async () => (await getCamera(app)).zoom).toBe(zoom + 1);
});

for (const language of ['en', 'ar'] as const) {
  test.describe(`real prices in ${language}`, () => {
    test.use({ dataSet: 'real', language });

    test('no marker overlaps another', async ({ app }) => {
      await openMap(app);
      for (const priceMode of ['RENT', 'BUY'] as const) {
        await app.page.getByRole('radio', { name: app.t(`settings:priceModes.${priceMode}`) }).click();
        for (const zoom of [10, 12, 13, 15]) {
          await app.page.evaluate(target => window.fakes.mapRenderer.moveCamera(target), { ...DUBAI_MARINA, zoom });

          await expect.poll(() => listOverlappingMarkers(app)).toEqual([]);
        }
      }
    });
  });
}
