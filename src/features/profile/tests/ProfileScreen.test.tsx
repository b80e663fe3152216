import { screen } from '@testing-library/react-native';

import { press } from '../../../../dev/jest/interactions';
import { createTestDevice, launchApp, openTab } from '../../../../dev/jest/testDevice';

async function showProfile(device = createTestDevice()) {
  await launchApp(device);
  await openTab('Profile');
  await screen.findByTestId('profile-screen');
  return device;
}

describe('the Profile screen', () => {
  it('keeps the rent/buy default after a restart', async () => {
    const device = await showProfile();
    await press(screen.getByRole('radio', { name: 'Buy' }));
    screen.unmount();

    await showProfile(device);

    expect(screen.getByRole('radio', { name: 'Buy' })).toBeChecked();
  });

  it('turns demo mode on', async () => {
    await showProfile();

    await press(screen.getByRole('switch', { name: 'Demo mode' }));

    expect(screen.getByRole('switch', { name: 'Demo mode' })).toBeChecked();
    await openTab('AR');
    expect(screen.getByText('Demo')).toBeOnTheScreen();
  });

  it('changes the language without a restart', async () => {
    await showProfile();

    await press(screen.getByTestId('language-row'));
    await press(await screen.findByRole('radio', { name: 'العربية' }));

    expect(await screen.findByText('الإعدادات')).toBeOnTheScreen();
  });

  it('states the attribution and non-affiliation', async () => {
    await showProfile();

    expect(screen.getByText(/© OpenStreetMap contributors.*not affiliated with any land registry/)).toBeOnTheScreen();
  });

  it('lists each source with its date', async () => {
    await showProfile();

    await press(screen.getByTestId('data-sources-row'));

    expect(await screen.findByText('1,000 records, to 31 Jul 2026')).toBeOnTheScreen();
  });

  it("opens the server's privacy page", async () => {
    const device = await showProfile();

    await press(screen.getByRole('button', { name: 'Privacy' }));

    expect(device.links.openedUrls).toEqual(['https://api.burjlens.example/privacy?lang=en']);
  });
});
