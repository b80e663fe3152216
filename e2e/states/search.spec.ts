import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { expect } from '../support/fixtures';

async function showMarinaResults(app: AppDriver): Promise<void> {
  await app.launch();
  await app.search('marina');
  await expect(app.getRows().first()).toBeVisible();
}

captureState('search-before-typing', async app => {
  await app.launch();
  for (const query of ['princess tower', 'JVC']) {
    await app.search(query);
    await expect(app.getRows().first()).toBeVisible();
    await app.page.keyboard.press('Enter');
    await app.getButton(app.t('search:clearQuery')).click();
    await expect(app.getButton(query)).toBeVisible();
  }
});

captureState('search-one-character', async app => {
  await app.launch();
  await app.search('m');
  await expect(app.getText(app.t('search:tooShort'))).toBeVisible();
});

captureState('search-results', async app => {
  await app.launch();
  await app.openTab('Search');
  await app.page.getByTestId('search-screen').getByTestId('bedroom-chip').click();
  await app.chooseOption(app.t('settings:bedrooms.BR2'));
  await app.page.getByTestId('budget-chip').click();
  await app.getButton(app.t('units.thousands', { value: 150 })).click();
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await app.saveSearchResults('marina', 1);
});

for (const [filterName, testId] of [
  ['bedroom', 'bedroom-chip'],
  ['budget', 'budget-chip'],
  ['emirate', 'emirate-chip'],
  ['sort', 'sort-button'],
]) {
  captureState(`search-${filterName}-sheet`, async app => {
    await showMarinaResults(app);
    await app.page.getByTestId('search-screen').getByTestId(testId).click();
    await expect(app.page.getByRole('dialog')).toBeVisible();
  });
}

captureState('search-no-match', async app => {
  await app.launch();
  await app.search('zzzz');
  await expect(app.getText(app.t('search:noMatch.title'))).toBeVisible();
});

captureState('search-offline', async app => {
  await showMarinaResults(app);
  await app.page.context().setOffline(true);
  await expect(app.page.getByTestId('search-screen').getByTestId('offline-notice')).toBeVisible();
});
