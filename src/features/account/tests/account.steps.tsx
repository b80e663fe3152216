import { screen, waitFor, within } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';

import { FAKE_EMAIL_CODE } from '../../../../dev/accountApi.fake';
import { press, searchFor } from '../../../../dev/jest/interactions';
import { createTestDevice, launchApp, openTab, type TestDevice } from '../../../../dev/jest/testDevice';
import { EMAIL, pressButton, signInByEmail } from './screenSteps';

const feature = loadFeature('./account.feature', { loadRelativePath: true });

let device: TestDevice;

const getServerBuildingIds = () => device.accountApi.findOrCreateUser(EMAIL).watchlist.getBuildingIds().sort();

async function saveBuildings(...buildingIds: string[]): Promise<void> {
  for (const buildingId of buildingIds) {
    await searchFor(buildingId.replace('way-', 'Test Tower '));
    await press(await screen.findByTestId(`save-${buildingId}`));
  }
}

async function expectWatchlistRowCount(expectedCount: number): Promise<void> {
  await openTab('Watchlist');
  const watchlist = within(await screen.findByTestId('watchlist-screen'));
  await waitFor(() => expect(watchlist.getAllByTestId(/^building-row-/)).toHaveLength(expectedCount));
}

async function signInAndSave(buildingId: string): Promise<void> {
  await launchApp(device);
  await signInByEmail(FAKE_EMAIL_CODE);
  await saveBuildings(buildingId);
  await waitFor(() => expect(getServerBuildingIds()).toEqual([buildingId]));
}

async function chooseDeletion(): Promise<void> {
  await openTab('Profile');
  await pressButton('Delete account');
}

const confirmDeletion = () => pressButton('Delete my account');

defineFeature(feature, test => {
  beforeEach(() => {
    device = createTestDevice();
  });

  test('Acceptance check 10: signing in merges the watchlists', ({ given, and, when, then }) => {
    given(/^an account that holds "(.*)" and "(.*)"$/, (first: string, second: string) => {
      device.accountApi.findOrCreateUser(EMAIL).watchlist.addBuildings(first, second);
    });
    and(/^I am signed out and have saved "(.*)" and "(.*)"$/, async (first: string, second: string) => {
      await launchApp(device);
      await saveBuildings(first, second);
    });
    when('I sign in to that account', () => signInByEmail(FAKE_EMAIL_CODE));
    then('the watchlist shows 3 buildings', () => expectWatchlistRowCount(3));
    and('the account holds the same 3 buildings', () => {
      expect(getServerBuildingIds()).toEqual(['way-1', 'way-2', 'way-3']);
    });
  });

  test('Acceptance check 12: deleting the account', ({ given, and, when, then }) => {
    given(/^I am signed in and have saved "(.*)"$/, signInAndSave);
    when('I choose to delete my account in Profile', chooseDeletion);
    then('I am told that my subscription continues and where to cancel it', async () => {
      expect(await screen.findByText('A subscription continues')).toBeOnTheScreen();
      expect(screen.getByText(/cancel it in your App Store settings/)).toBeOnTheScreen();
    });
    when('I confirm', confirmDeletion);
    then('I am signed out', async () => {
      await pressButton('Done');
      expect(screen.getByText('Not signed in')).toBeOnTheScreen();
      expect(device.keychain.secret).toBeNull();
    });
    and('the server has no account and no watchlist', () => {
      expect(device.accountApi.usersByEmail.size).toBe(0);
    });
    and(/^I can still save "(.*)" beside my local copy$/, async (buildingId: string) => {
      await saveBuildings(buildingId);
      await expectWatchlistRowCount(2);
    });
  });

  test('A deletion that does not reach the server', ({ given, and, when, then }) => {
    given(/^I am signed in and have saved "(.*)"$/, signInAndSave);
    and('the server cannot be reached', () => {
      device.api.isReachable = false;
    });
    when('I choose to delete my account in Profile', chooseDeletion);
    and('I confirm', confirmDeletion);
    then('I am told that it failed, and I stay signed in', async () => {
      expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t reach BurjLens/);
      expect(screen.getByText(EMAIL, { includeHiddenElements: true })).toBeOnTheScreen();
    });
  });
});
