import { act, screen } from '@testing-library/react-native';

import { launchApp, openTab } from '../../../../dev/jest/testDevice';
import { launchWithOptions, pressButton, requestPage, visitPages } from './actions';

async function expectProfileText(text: string): Promise<void> {
  await openTab('Profile');
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('the pages left', () => {
  it('do not count a reopened building', async () => {
    const { device } = await launchWithOptions();

    await visitPages(device, 2);
    await visitPages(device, 2);

    await expectProfileText('3 of 5 pages left today');
  });

  it('do not count a link to an unknown building', async () => {
    const { device } = await launchWithOptions();

    await requestPage(device, 999);
    await pressButton('Back');

    await expectProfileText('5 of 5 pages left today');
  });

  it('do not count pages opened on Pro', async () => {
    const { device } = await launchWithOptions({ plan: 'PRO' });
    await visitPages(device, 6);

    await act(() => device.billingService.setOwnedPlan(null));

    await expectProfileText('5 of 5 pages left today');
  });

  it('survive a restart', async () => {
    const { device } = await launchWithOptions();
    await visitPages(device, 1);
    await screen.unmountAsync();

    await launchApp(device);

    await expectProfileText('4 of 5 pages left today');
  });

  it('reset when the app resumes on the next day', async () => {
    const { device } = await launchWithOptions();
    device.clock.setTime('2027-01-10T23:59:00+04:00');
    await visitPages(device, 1);
    await expectProfileText('4 of 5 pages left today');
    device.clock.setTime('2027-01-11T00:01:00+04:00');

    await act(async () => device.appLifecycle.setState({ isForeground: true }));

    await expectProfileText('5 of 5 pages left today');
  });
});

describe('the plan', () => {
  it('survives a restart while the store is offline', async () => {
    const { device } = await launchWithOptions({ plan: 'INVESTOR' });
    await expectProfileText('Investor monthly');
    await screen.unmountAsync();
    device.billingService.availability = 'offline';

    await launchApp(device);

    await expectProfileText('Investor monthly');
  });

  it('can be restored from Profile', async () => {
    const { device } = await launchWithOptions();
    device.billingService.restorablePlanId = 'burjlens.pro.yearly';
    await openTab('Profile');

    await pressButton('Restore purchases');

    await screen.findByText('Your plan is restored.');
    await expectProfileText('Pro yearly');
  });

  it("is managed on the store's subscription page", async () => {
    const { device } = await launchWithOptions({ plan: 'PRO' });
    await openTab('Profile');

    await pressButton(/^Manage subscription/);

    expect(device.links.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
  });
});
