import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { expect } from '../support/fixtures';

async function showWatchlist(app: AppDriver, savedCount: number): Promise<void> {
  await app.launch({ plan: 'PRO' });
  await app.saveSearchResults('marina', savedCount);
  await app.openTab('Watchlist');
  await expect(app.getRows('watchlist-screen')).toHaveCount(savedCount);
}

function swipeSecondRow(app: AppDriver, distance: number): Promise<void> {
  return app.swipe(app.getRows('watchlist-screen').nth(1), app.options.language === 'ar' ? distance : -distance);
}

captureState('watchlist-empty', async app => {
  await app.launch();
  await app.openTab('Watchlist');
  await expect(app.getText(app.t('watchlist:empty.title'))).toBeVisible();
});

captureState('watchlist-list', app => showWatchlist(app, 4));

captureState('watchlist-swipe', async app => {
  await showWatchlist(app, 4);
  await swipeSecondRow(app, 100);
  await expect(app.getButton(app.t('watchlist:remove'))).toBeVisible();
});

captureState('watchlist-undo', async app => {
  await showWatchlist(app, 4);
  await swipeSecondRow(app, 100);
  await app.getText(app.t('watchlist:remove')).click();
  await expect(app.getButton(app.t('watchlist:undo'))).toBeVisible();
});

captureState('watchlist-over-limit', async app => {
  await showWatchlist(app, 4);
  await app.launch({ plan: 'FREE' });
  await app.openTab('Watchlist');
  await expect(app.getText(app.t('watchlist:overLimit.help'))).toBeVisible();
});

captureState('watchlist-choose-to-compare', async app => {
  await showWatchlist(app, 5);
  await app.page.getByTestId('compare-chip').click();
  await app.getRows('watchlist-screen').nth(0).click();
  await app.getRows('watchlist-screen').nth(2).click();
});
