import { once } from 'node:events';
import { createServer, get } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, test } from '../support/fixtures';

const TWO_DAYS_MS = 48 * 60 * 60 * 1000;

/** Other tests share the API process, so this test reaches it through a server of its own that it can stop. */
async function startProxy(apiUrl: string) {
  const server = createServer((request, response) => {
    get(`${apiUrl}${request.url}`, { headers: request.headers }, reply =>
      reply.pipe(response.writeHead(reply.statusCode!, reply.headers)),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { apiPort: String((server.address() as AddressInfo).port), stop: () => server.close().closeAllConnections() };
}

test('Acceptance check 11: Map, Search and a building page load with the server stopped', async ({ app, page }) => {
  const { apiPort, stop } = await startProxy(app.apiUrl);
  await app.launch({ apiPort });
  await app.openTab('Profile');
  const dataDate = (await page.getByTestId('data-sources-row').getAttribute('aria-label'))!.split(', ')[1];
  const offlineNotice = `Offline · data to ${dataDate}`;
  stop();
  await page.clock.setSystemTime(Date.now() + TWO_DAYS_MS);

  await app.launch({ apiPort });

  await app.openTab('Map');
  await expect(page.getByTestId(/^map-(marker|cluster)-/).first()).toBeVisible();
  await expect(page.getByTestId('map-screen').getByText(offlineNotice)).toBeVisible();
  await app.search('princess tower');
  await expect(page.getByTestId('search-screen').getByText(offlineNotice)).toBeVisible();
  await app.getRows().first().click();
  await expect(page.getByTestId('building-screen').getByText('Price per sq ft').first()).toBeVisible();
  await expect(page.getByTestId('building-screen').getByText(offlineNotice)).toBeVisible();
});
