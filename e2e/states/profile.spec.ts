import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { expect } from '../support/fixtures';

async function showProfile(app: AppDriver): Promise<void> {
  await app.launch();
  await app.openTab('Profile');
}

captureState('profile-signed-out', showProfile);

captureState('profile-language', async app => {
  await showProfile(app);
  await app.page.getByTestId('language-row').click();
  await expect(app.page.getByRole('dialog')).toBeVisible();
});

captureState('profile-data-sources', async app => {
  await showProfile(app);
  await app.page.getByTestId('data-sources-row').click();
  await expect(app.getText(app.t('profile:sources.registries'))).toBeVisible();
});

captureState('profile-how-we-estimate', async app => {
  await showProfile(app);
  await app.getButton(app.t('profile:method.title')).click();
  await expect(app.getText(app.t('profile:method.records.title'))).toBeVisible();
});
