import { createEmailAddress, openSignIn, receiveCode, signInByEmail } from '../support/accountSteps';
import { AppDriver } from '../support/AppDriver';
import { expect, test as singleDeviceTest } from '../support/fixtures';

const QUERY = 'marina';

const test = singleDeviceTest.extend<{ tablet: AppDriver; email: string }>({
  email: async ({ app }, provide) => {
    await app.launch();
    await provide(createEmailAddress());
  },
  tablet: async ({ app, browser }, provide) => {
    const context = await browser.newContext();
    const tablet = new AppDriver(await context.newPage(), app.options);
    await tablet.launch();
    await provide(tablet);
    await context.close();
  },
});

async function toggleSearchResults(app: AppDriver, ...resultIndexes: number[]): Promise<void> {
  await app.search(QUERY);
  for (const index of resultIndexes) {
    await app.getSaveButtons().nth(index).click();
  }
}

async function expectSavedCount(app: AppDriver, expectedCount: number): Promise<void> {
  await app.openTab('Watchlist');
  await expect(app.page.getByTestId('watchlist-screen')).toBeVisible();
  await expect(app.getRows('watchlist-screen')).toHaveCount(expectedCount);
}

async function expectSignedOut(app: AppDriver): Promise<void> {
  await app.openTab('Profile');
  await expect(app.page.getByTestId('sign-in-button')).toBeVisible();
}

test('Acceptance check 10: signing in merges the watchlists', async ({ app, tablet, email }) => {
  await signInByEmail(tablet, email);
  await toggleSearchResults(tablet, 1, 2);
  await toggleSearchResults(app, 0, 1);

  await signInByEmail(app, email);

  await expectSavedCount(app, 3);
  await expectSavedCount(tablet, 3);
});

test('Acceptance check 12: deleting the account', async ({ app, tablet, email }) => {
  await signInByEmail(app, email);
  await toggleSearchResults(app, 0);
  await signInByEmail(tablet, email);
  await expectSavedCount(tablet, 1);

  await app.openTab('Profile');
  await app.getButton('Delete account').click();
  await expect(app.getText('A subscription continues')).toBeVisible();
  await app.getButton('Delete my account').click();
  await app.getButton('Done').click();

  await expectSignedOut(app);
  await expectSignedOut(tablet);
  const newSession = await app.page.request.post(`${app.apiUrl}/auth/google`, { data: { identityToken: email } });
  const headers = { Authorization: `Bearer ${(await newSession.json()).token}` };
  expect(await (await app.page.request.get(`${app.apiUrl}/watchlist`, { headers })).json()).toEqual({ items: [] });
  await toggleSearchResults(app, 1);
  await expectSavedCount(app, 2);
});

test('changes made during an outage reach the other device after a restart', async ({ app, tablet, email }) => {
  await signInByEmail(app, email);
  await toggleSearchResults(app, 0);
  await signInByEmail(tablet, email);
  await expectSavedCount(tablet, 1);
  await app.page.route(`${app.apiUrl}/**`, route => route.abort());
  await toggleSearchResults(app, 0, 1, 2);
  await expectSavedCount(app, 2);
  await expect(app.getText(app.t('watchlist:waitingToSync'))).toBeVisible();

  await app.launch();
  await app.page.unrouteAll();

  await expectSavedCount(tablet, 2);
});

test('signing out keeps a local copy', async ({ app, email }) => {
  await signInByEmail(app, email);
  await toggleSearchResults(app, 0);
  await app.openTab('Profile');

  await app.getButton('Sign out').click();

  await app.launch();
  await expectSignedOut(app);
  await expectSavedCount(app, 1);
});

test('Apple joins the account of the same verified address', async ({ app, tablet, email }) => {
  await signInByEmail(tablet, email);
  await toggleSearchResults(tablet, 0);
  await app.launch({ email });
  await openSignIn(app);

  await app.getButton('Continue with Apple').click();

  await expectSavedCount(app, 1);
});

test('deleting the account on the web signs the app out', async ({ app, email, context }) => {
  await signInByEmail(app, email);
  const page = await context.newPage();
  await page.goto(`${app.apiUrl}/delete-account`);
  await page.getByLabel('Account email').fill(email);
  const code = await receiveCode(email, () => page.getByRole('button', { name: 'Email me a code' }).click());

  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
  await expect(app.getText('Your session ended. Sign in again to sync.')).toBeVisible();
});
