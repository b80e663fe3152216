import type { Locator } from '@playwright/test';

import { createLocalPlane, getBearingDeg } from '../../src/features/ar/domain/localPlane';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const DOWNTOWN = { lat: '25.196', lon: '55.2745' };
const MIN_DEMO_LABEL_COUNT = 5;

function getLabels(app: AppDriver): Locator {
  return app.page.getByTestId(/^ar-label-/);
}

async function launchDemo(app: AppDriver): Promise<void> {
  await app.launch();
  await app.getButton(app.t('ar:actions.tryDemo')).click();
  await expect(getLabels(app).nth(MIN_DEMO_LABEL_COUNT - 1)).toBeVisible();
}

async function getNearestBuildingId(app: AppDriver): Promise<string> {
  return (await getLabels(app).first().getAttribute('data-testid'))!.replace('ar-label-', '');
}

async function getAnchorX(app: AppDriver, buildingId: string): Promise<number> {
  const { x, width } = (await app.page.getByTestId(`ar-anchor-${buildingId}`).boundingBox())!;
  return x + width / 2;
}

for (const dataSet of ['sample', 'real'] as const) {
  test.describe(`on ${dataSet} data`, () => {
    test.use({ dataSet });

    test('demo mode labels Downtown towers, and a label opens its building page', async ({ app }) => {
      await launchDemo(app);
      const buildingId = await getNearestBuildingId(app);
      const building = (await app.fetchSnapshot()).buildings.find(({ id }) => id === buildingId)!;
      await expect(getLabels(app).first()).toContainText(/AED [\d.]+K/);

      await getLabels(app).first().click();

      const page = app.page.getByTestId('building-screen');
      await expect(page.getByRole('heading', { name: building.name! }).first()).toBeVisible();
      await expect(page.getByTestId('price-table')).toBeVisible();
      await expect(page.getByText(app.t('building:pricePerSqft')).first()).toBeVisible();
    });
  });
}

test('rendered labels neither overlap nor leave the screen', async ({ app }) => {
  await launchDemo(app);
  await app.page.getByTestId('ar-remainder-chip').click();
  await expect(app.getButton(new RegExp(app.t('ar:list.occluded'))).first()).toBeVisible();

  const boxes = await getLabels(app).evaluateAll(labels => labels.map(label => label.getBoundingClientRect().toJSON()));

  boxes.sort((first, second) => first.top - second.top);
  expect(boxes.filter((box, index) => box.top < boxes[index - 1]?.bottom)).toEqual([]);
  expect(boxes.filter(box => box.left < 0 || box.right > app.page.viewportSize()!.width)).toEqual([]);
});

test('dragging turns the demo', async ({ app }) => {
  await launchDemo(app);
  const buildingId = await getNearestBuildingId(app);
  const startX = await getAnchorX(app, buildingId);

  await app.swipe(app.page.getByTestId('ar-drag-surface'), -120);

  await expect.poll(() => getAnchorX(app, buildingId)).toBeLessThan(startX - 80);
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('a tower 10° to the right stays on the right', async ({ app }) => {
    await app.launch({ ...DOWNTOWN, pitch: '0' });
    const buildingId = await getNearestBuildingId(app);
    const { lat, lon } = (await app.fetchSnapshot()).buildings.find(({ id }) => id === buildingId)!;
    const bearingDeg = getBearingDeg(createLocalPlane({ lat: 25.196, lon: 55.2745 })(lat, lon));

    await app.page.evaluate(headingDeg => window.fakes.motionSensors.emitSample({ headingDeg }), bearingDeg - 10);

    await expect.poll(() => getAnchorX(app, buildingId)).toBeCloseTo(309.6, 0);
    const card = (await app.page.getByTestId(`ar-label-${buildingId}`).boundingBox())!;
    expect(Math.abs(card.x + card.width / 2 - 309.6)).toBeLessThan(card.width / 2);
  });
});
