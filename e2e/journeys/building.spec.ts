import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function openFirstResult(app: AppDriver): Promise<string> {
  await app.launch();
  await app.search('marina');
  const row = app.getRows().first();
  const [name] = (await row.getAttribute('aria-label'))!.split(', ');
  await row.click();
  return name;
}

test('"Show on map" leaves the page for the summary of its building', async ({ app }) => {
  const name = await openFirstResult(app);

  await app.page.getByTestId('show-on-map').click();

  await expect(app.page.getByTestId('building-screen')).toHaveCount(0);
  await expect(app.page.getByTestId('map-screen').getByText(name, { exact: true })).toBeVisible();
});

test('a cost form that is dismissed from its backdrop keeps the typed text until it is applied', async ({ app }) => {
  await openFirstResult(app);
  await app.getText('Cost to buy').click();
  await app.page.getByTestId('cost-edit-PURCHASE').click();
  await app.page.getByTestId('cost-field-buyAed').fill('2,175,000');

  await app.getButton('Cancel').click({ position: { x: 20, y: 20 } });
  await app.getButton('Keep editing').click();
  await app.page.getByTestId('cost-form-apply').click();

  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await expect(app.page.getByLabel('Total cost: AED 2,312,455')).toBeVisible();
  expect(await app.page.getByTestId('toast').count()).toBe(0);
});
