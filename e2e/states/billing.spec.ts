import type { FakeOptions } from '../../dev/fakeOptions';
import { exhaustPageQuota } from '../support/billing';
import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { expect } from '../support/fixtures';

async function showProfile(app: AppDriver, options: FakeOptions): Promise<void> {
  await app.launch(options);
  await app.openTab('Profile');
}

async function showPaywall(app: AppDriver, options: FakeOptions = {}): Promise<void> {
  await showProfile(app, options);
  await app.page.getByTestId('see-plans-button').click();
}

async function subscribe(app: AppDriver, purchaseOutcome: string): Promise<void> {
  await showPaywall(app, { purchaseOutcome });
  await app.page.getByTestId('subscribe-button').click();
}

async function expectVisible(app: AppDriver, testId: string): Promise<void> {
  await expect(app.page.getByTestId(testId)).toBeVisible();
}

captureState('paywall-loading', async app => {
  await showPaywall(app, { store: 'stalled' });
  await expectVisible(app, 'offers-loading');
});

captureState('paywall-plans', async app => {
  await showPaywall(app);
  await expectVisible(app, 'subscribe-button');
});

captureState('paywall-page-limit', async app => {
  await app.launch();
  await app.openBuilding((await exhaustPageQuota(app)).id);
  await expectVisible(app, 'subscribe-button');
});

captureState('paywall-watchlist-limit', async app => {
  await app.launch();
  await app.saveSearchResults('tower', 4);
  await expectVisible(app, 'subscribe-button');
});

captureState('paywall-pro-to-investor', async app => {
  await showPaywall(app, { plan: 'PRO' });
  await expectVisible(app, 'subscribe-button');
});

captureState('paywall-store-unavailable', async app => {
  await showPaywall(app, { store: 'offline' });
  await expectVisible(app, 'store-unavailable');
});

captureState('paywall-purchasing', async app => {
  await subscribe(app, 'stalled');
  await expect(app.getText(app.t('billing:purchasing'))).toBeVisible();
});

captureState('paywall-pending', async app => {
  await subscribe(app, 'pending');
  await expectVisible(app, 'pending-button');
});

captureState('paywall-failed', async app => {
  await subscribe(app, 'refused');
  await expectVisible(app, 'outcome-purchaseRefused');
});

captureState('paywall-suspended', async app => {
  await subscribe(app, 'suspended');
  await expectVisible(app, 'outcome-suspended');
});

captureState('paywall-purchased', async app => {
  await subscribe(app, 'purchased');
  await expectVisible(app, 'continue-button');
});

captureState('paywall-nothing-to-restore', async app => {
  await showPaywall(app);
  await app.page.getByTestId('restore-button').click();
  await expectVisible(app, 'outcome-nothingToRestore');
});

captureState('profile-free-no-pages-left', async app => {
  await app.launch();
  await exhaustPageQuota(app);
  await app.openTab('Profile');
  await expect(app.getText(app.t('billing:planCard.remainingPages', { remainingCount: 0, limit: 5 }))).toBeVisible();
});

for (const plan of ['PRO', 'INVESTOR'] as const) {
  captureState(`profile-${plan.toLowerCase()}`, async app => {
    await showProfile(app, { plan });
    await expect(app.page.getByTestId('plan-card')).toContainText(app.t(`billing:planNames.${plan}`));
  });
}
