import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';

captureState('launch-downloading', async app => {
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditionsByRule', {
    offline: false,
    matchedNetworkConditions: [
      { urlPattern: `${app.apiUrl}/*`, latency: 0, downloadThroughput: 40_000, uploadThroughput: -1 },
    ],
  });
  await app.start();
  await expect(app.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[3-9]\d$/);
});

captureState('launch-connect-once', async app => {
  await app.page.route('**/snapshot', route => route.abort());
  await app.start();
  await expect(app.getText(app.t('catalog:launch.connectTitle'))).toBeVisible();
});

captureState('launch-unexpected-error', async app => {
  test.info().annotations.push({ type: 'expectedConsoleError', description: 'Storage is unavailable' });
  await app.page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await app.start();
  await expect(app.getText(app.t('errors.unexpectedTitle'))).toBeVisible();
});
