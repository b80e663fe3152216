import { act, screen, within } from '@testing-library/react-native';

import { press, searchFor } from '../../../../dev/jest/interactions';
import { createTestDevice, launchApp, type TestDevice } from '../../../../dev/jest/testDevice';
import type { FakeOptions } from '../../../../dev/fakeOptions';
import type { Container } from '../../../shared/di';
import { WATCHLIST_SERVICE } from '../../watchlist';

export interface LaunchedApp {
  device: TestDevice;
  container: Container;
}

export async function launchWithOptions(options: FakeOptions = {}): Promise<LaunchedApp> {
  const device = createTestDevice({ options });
  return { device, container: await launchApp(device) };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await press(await screen.findByRole('button', { name }));
}

/** Requests the page of "Test Tower <towerNumber>", as a shared link does. */
export async function requestPage(device: TestDevice, towerNumber: number): Promise<void> {
  await act(async () => device.links.receiveUrl(`burjlens://b/way-${towerNumber}`));
}

export async function expectPageOpen(towerNumber: number): Promise<void> {
  const page = within(await screen.findByTestId('building-screen'));
  expect(await page.findAllByText(`Test Tower ${towerNumber}`)).not.toHaveLength(0);
}

export async function visitPages(device: TestDevice, pageCount: number): Promise<void> {
  for (let towerNumber = 1; towerNumber <= pageCount; towerNumber++) {
    await requestPage(device, towerNumber);
    await expectPageOpen(towerNumber);
    await pressButton('Back');
  }
}

/** Puts the first `savedCount` towers in the watchlist, whatever the plan's limit. */
export async function fillWatchlist(container: Container, savedCount: number): Promise<void> {
  await act(async () => {
    for (let towerNumber = 1; towerNumber <= savedCount; towerNumber++) {
      await container.resolve(WATCHLIST_SERVICE).addBuilding(`way-${towerNumber}`, `Test Tower ${towerNumber}`);
    }
  });
}

export async function saveFromSearch(towerNumber: number): Promise<void> {
  await searchFor(`Test Tower ${towerNumber}`);
  await pressButton(`Save Test Tower ${towerNumber}`);
}

export async function findOfferNames(): Promise<string[]> {
  const offers = await within(await screen.findByTestId('paywall-screen')).findAllByRole('radio');
  return offers.map(offer => offer.props.accessibilityLabel.split(',')[0]);
}
