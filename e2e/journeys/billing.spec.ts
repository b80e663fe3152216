import { createEmailAddress, signInByEmail } from '../support/accountSteps';
import { AppDriver } from '../support/AppDriver';
import { exhaustPageQuota } from '../support/billing';
import { expect, test } from '../support/fixtures';

async function buyProYearly(app: AppDriver): Promise<void> {
  await app.openTab('Profile');
  await app.getButton('See plans').click();
  await app.getButton(/^Subscribe for/).click();
  await app.getButton('Continue').click();
}

test('a purchase at the page limit opens the blocked page', async ({ app }) => {
  await app.launch();
  const building = await exhaustPageQuota(app);
  await app.openBuilding(building.id);

  await app.getButton(/^Subscribe for/).click();
  await app.getButton('Continue').click();

  await expect(app.page.getByTestId('building-screen')).toContainText(building.name!);
});

test('a purchase made signed out survives a restart', async ({ app }) => {
  await app.launch();
  await buyProYearly(app);

  await app.launch();

  await app.openTab('Profile');
  await expect(app.getText('Pro yearly')).toBeVisible();
});

test("a purchase reaches the account's other device, until that device signs out", async ({ app, browser }) => {
  const email = createEmailAddress();
  const tabletContext = await browser.newContext();
  const tablet = new AppDriver(await tabletContext.newPage(), app.options);
  for (const device of [tablet, app]) {
    await device.launch();
    await signInByEmail(device, email);
  }

  await buyProYearly(app);
  await expect(tablet.getText('Pro yearly')).toBeVisible();

  await tablet.getButton('Sign out').click();
  await expect(tablet.getText('Free plan')).toBeVisible();
  await tabletContext.close();
});
