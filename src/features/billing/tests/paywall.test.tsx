import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeOptions } from '../../../../dev/fakeOptions';
import { openTab } from '../../../../dev/jest/testDevice';
import {
  expectPageOpen,
  fillWatchlist,
  findOfferNames,
  type LaunchedApp,
  launchWithOptions,
  pressButton,
  requestPage,
  saveFromSearch,
  visitPages,
} from './actions';

const SUBSCRIBE = /^Subscribe for/;

async function openPaywall(options: FakeOptions = {}): Promise<LaunchedApp> {
  const app = await launchWithOptions(options);
  await openTab('Profile');
  await pressButton(/See plans|Upgrade/);
  return app;
}

async function blockSave(savedCount: number, options: FakeOptions = {}): Promise<LaunchedApp> {
  const app = await launchWithOptions(options);
  await fillWatchlist(app.container, savedCount);
  await saveFromSearch(30);
  return app;
}

describe('offers', () => {
  it('omit a plan that the store does not sell', async () => {
    const { device } = await launchWithOptions();
    device.billingService.offeredPlanIds = ['burjlens.investor.monthly', 'burjlens.pro.monthly'];
    await openTab('Profile');

    await pressButton('See plans');

    expect(await findOfferNames()).toEqual(['Pro monthly', 'Investor monthly']);
  });

  it('omit the plan already owned', async () => {
    await openPaywall({ plan: 'PRO' });

    expect(await findOfferNames()).toEqual(['Investor monthly']);
  });

  it('omit Pro when a downgraded watchlist is too large for it', async () => {
    await blockSave(22);

    expect(await findOfferNames()).toEqual(['Investor monthly']);
  });

  it('put the selected price and period on the button', async () => {
    await openPaywall();

    fireEvent.press(await screen.findByRole('radio', { name: /^Pro monthly/ }));

    expect(screen.getByRole('button', { name: /^Subscribe for AED\s19\.99 a month$/ })).toBeOnTheScreen();
  });

  it.each(['offline', 'refused'])('appear only after a store that was %s answers', async store => {
    const { device } = await openPaywall({ store });
    await screen.findByText('Plans aren’t available right now');
    expect(screen.queryByRole('button', { name: SUBSCRIBE })).toBeNull();
    device.billingService.availability = 'available';

    await pressButton('Try again');

    expect(await findOfferNames()).toEqual(['Pro yearly', 'Pro monthly', 'Investor monthly']);
  });
});

describe('a purchase', () => {
  it('opens the page that was blocked', async () => {
    const { device } = await launchWithOptions();
    await visitPages(device, 5);
    await requestPage(device, 6);

    await pressButton(SUBSCRIBE);
    await pressButton('Continue');

    await expectPageOpen(6);
  });

  it('saves the building that was blocked', async () => {
    await blockSave(3);

    await pressButton(SUBSCRIBE);
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Unsave Test Tower 30' })).toBeOnTheScreen();
  });

  it('does not save a building whose paywall was closed earlier', async () => {
    await blockSave(3);
    await pressButton('Close');
    await openTab('Profile');
    await pressButton('See plans');

    await pressButton(SUBSCRIBE);
    await pressButton('Continue');

    await openTab('Search');
    expect(await screen.findByRole('button', { name: 'Save Test Tower 30' })).toBeOnTheScreen();
  });

  it('completes when a pending payment is approved', async () => {
    const { device } = await openPaywall({ purchaseOutcome: 'pending' });
    await pressButton(SUBSCRIBE);
    await screen.findByText('Your purchase is waiting for approval');

    await act(() => device.billingService.approvePendingPurchase());

    expect(await screen.findByText('You’re on Pro')).toBeOnTheScreen();
  });

  it.each([
    ['offline', /^Couldn’t reach the store/],
    ['refused', /^The store couldn’t complete the purchase/],
    ['suspended', /^You already have this plan, but it is paused/],
  ])('says why it failed when the outcome is %s', async (purchaseOutcome, expected) => {
    await openPaywall({ purchaseOutcome });

    await pressButton(SUBSCRIBE);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows no error when the user cancels it', async () => {
    await openPaywall({ purchaseOutcome: 'cancelled' });

    await pressButton(SUBSCRIBE);

    await screen.findByRole('button', { name: SUBSCRIBE });
    expect(screen.queryByTestId(/^outcome-/)).toBeNull();
  });
});

describe('restoring', () => {
  it('lifts the limit with a subscription from another device', async () => {
    const { device } = await openPaywall();
    device.billingService.restorablePlanId = 'burjlens.investor.monthly';

    await pressButton('Restore purchases');

    expect(await screen.findByText('You’re on Investor')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText(/^No active subscription was found/)).toBeOnTheScreen();
  });

  it('keeps the paywall when the restored plan does not lift the limit', async () => {
    const { device } = await blockSave(22);
    device.billingService.restorablePlanId = 'burjlens.pro.yearly';

    await pressButton('Restore purchases');

    expect(await screen.findByText('Pro saves up to 20 buildings')).toBeOnTheScreen();
  });
});

it.each([
  ['Terms', 'https://api.burjlens.example/terms?lang=en'],
  ['Privacy', 'https://api.burjlens.example/privacy?lang=en'],
])("opens the server's %s page", async (name, expectedUrl) => {
  const { device } = await openPaywall();
  await findOfferNames();

  fireEvent.press(screen.getByRole('link', { name }));

  expect(device.links.openedUrls).toEqual([expectedUrl]);
});
