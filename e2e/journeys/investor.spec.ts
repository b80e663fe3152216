import type { Locator } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

test.use({ dataSet: 'real' });

const AREA_QUERIES = ['JVC', 'Business Bay'];

/** Searches an area, and returns the first result that has a yield for a 1BR (not a studio), and its building's id. */
async function findOneBedroom(app: AppDriver, query: string): Promise<{ row: Locator; buildingId: string }> {
  await app.search(query);
  const areaName = query === 'JVC' ? 'Jumeirah Village Circle' : query;
  const row = app.getRows().filter({ hasText: areaName }).filter({ hasText: '1BR' }).filter({ hasText: '%' }).first();
  const buildingId = (await row.getAttribute('data-testid'))!.replace('building-row-', '');
  return { row, buildingId };
}

/** Applies Dubai's published defaults to the snapshot's figures, independently of the app's code. */
async function computeNetYieldPct(app: AppDriver, buildingId: string): Promise<number> {
  const { estimates } = await app.fetchSnapshot();
  const estimate = estimates.find(row => row.buildingId === buildingId && row.bedroom === 'STUDIO_1BR')!;
  const priceAed = estimate.buyAed!;
  const totalCostAed = priceAed * 1.061 + (priceAed < 500_000 ? 2100 : 4200) + 580;
  return ((estimate.rentAedYear! * 0.9 - estimate.sizeSqft! * 16) / totalCostAed) * 100;
}

test('on Free, two building pages show whether a JVC or a Business Bay 1BR nets more', async ({ app }) => {
  await app.launch();

  for (const query of AREA_QUERIES) {
    const { row, buildingId } = await findOneBedroom(app, query);
    const expectedYieldPct = await computeNetYieldPct(app, buildingId);
    await row.click();
    await app.getText('Cost to buy').click();

    await expect(app.getText('Price · 1BR')).toBeVisible();
    await expect(app.page.getByLabel(`Net yield: ${expectedYieldPct.toFixed(2)}%`)).toBeVisible();
    await app.getButton('Back').click();
  }
});

test('on Pro, Compare marks whether a JVC or a Business Bay 1BR nets more', async ({ app }) => {
  await app.launch({ plan: 'PRO' });
  const expectedYieldsPct: number[] = [];
  for (const query of AREA_QUERIES) {
    const { buildingId } = await findOneBedroom(app, query);
    expectedYieldsPct.push(await computeNetYieldPct(app, buildingId));
    await app.page.getByTestId(`save-${buildingId}`).click();
  }

  await app.openTab('Watchlist');
  await app.page.getByTestId('compare-chip').click();
  await app.page.getByTestId('compare-screen').getByRole('radio', { name: 'Studio/1BR' }).click();

  const netYields = app.page.getByTestId('comparison-row-NET_YIELD');
  await expect(netYields.getByLabel(/, best$/)).toContainText(`${Math.max(...expectedYieldsPct).toFixed(2)}%`);
  await expect(netYields.getByLabel(/%$/)).toContainText(`${Math.min(...expectedYieldsPct).toFixed(2)}%`);
});
