import { expect, test } from '../support/fixtures';

for (const dataSet of ['sample', 'real'] as const) {
  test.describe(`on the ${dataSet} data`, () => {
    test.use({ dataSet });

    test('a tenant shortlists 2BRs in Dubai Marina under AED 150,000 without opening a page', async ({ app, page }) => {
      await app.launch();
      await app.search('dubai marina');
      await page.getByTestId('search-screen').getByTestId('bedroom-chip').click();
      await app.chooseOption('2BR');
      await page.getByTestId('budget-chip').click();
      await page.getByLabel('Highest rent a year (AED)').fill('150,000');
      await app.getButton('Show buildings').click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });

      await app.saveSearchResults('dubai marina', 3);

      await app.openTab('Watchlist');
      await expect(app.getRows('watchlist-screen')).toHaveCount(3);
      for (const row of await app.getRows('watchlist-screen').all()) {
        const [, rent] = /Dubai Marina, 2BR, rent AED ([\d,]+)/.exec((await row.getAttribute('aria-label'))!)!;
        expect(Number(rent.replaceAll(',', ''))).toBeLessThanOrEqual(150_000);
      }
      await app.openTab('Profile');
      await expect(app.getText('5 of 5 pages left today')).toBeVisible();
    });
  });
}

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('a swipe to the right removes a watchlist row', async ({ app }) => {
    await app.launch();
    await app.saveSearchResults('marina', 2);
    await app.openTab('Watchlist');

    await app.swipe(app.getRows('watchlist-screen').first(), 185);

    await expect(app.getRows('watchlist-screen')).toHaveCount(1);
  });
});

test('a filter sheet opens again after a tap outside closed it', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Search');
  await page.getByTestId('emirate-chip').click();
  await app.getButton('Cancel').click({ position: { x: 20, y: 20 } });
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await page.getByTestId('emirate-chip').click();

  await expect(page.getByRole('radio', { name: 'Sharjah' })).toBeInViewport();
});
