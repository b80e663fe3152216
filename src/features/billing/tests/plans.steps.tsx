import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';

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

const PAGE_LIMIT_TITLE = 'You have opened today’s 5 free pages';
const LIST_SIZES = { contentSize: { width: 390, height: 2500 }, layoutMeasurement: { width: 390, height: 844 } };

defineFeature(loadFeature('./plans.feature', { loadRelativePath: true }), test => {
  let app: LaunchedApp;

  test('Acceptance check 1: the sixth building page of a day opens the paywall', ({ given, when, and, then }) => {
    given('a fresh install on the Free plan', async () => {
      app = await launchWithOptions();
      app.device.clock.setTime('2027-01-10T12:00:00+04:00');
    });
    when('I open 5 different building pages', () => visitPages(app.device, 5));
    and('I open a sixth building page', () => requestPage(app.device, 6));
    then("the paywall says that I have opened today's free pages", async () => {
      expect(await screen.findByText(PAGE_LIMIT_TITLE)).toBeOnTheScreen();
    });
    when('I close the paywall and reopen one of the first five', async () => {
      await pressButton('Close');
      await requestPage(app.device, 3);
    });
    then('that page opens', () => expectPageOpen(3));
  });

  test('Acceptance check 2: the quota resets at midnight UAE time', ({ given, when, then }) => {
    given('a Free user whose quota is used up at 23:59 UAE time', async () => {
      app = await launchWithOptions();
      app.device.clock.setTime('2027-01-10T23:59:00+04:00');
      await visitPages(app.device, 5);
      await requestPage(app.device, 6);
      await screen.findByText(PAGE_LIMIT_TITLE);
      await pressButton('Close');
    });
    when('midnight passes', () => app.device.clock.setTime('2027-01-11T00:00:00+04:00'));
    then('a new building page opens', async () => {
      await requestPage(app.device, 6);
      await expectPageOpen(6);
    });
  });

  test("Acceptance check 3: a Pro user's 21st save offers Investor", ({ given, when, then }) => {
    given('a Pro user with 20 saved buildings', async () => {
      app = await launchWithOptions({ plan: 'PRO' });
      await fillWatchlist(app.container, 20);
    });
    when('I save another building', () => saveFromSearch(21));
    then('the paywall offers only Investor', async () => {
      expect(await findOfferNames()).toEqual(['Investor monthly']);
    });
  });

  test('Acceptance check 4: an Investor saves 25 buildings', ({ given, when, then }) => {
    const towerNumbers = Array.from({ length: 25 }, (_, index) => index + 1);

    given('an Investor', async () => {
      app = await launchWithOptions({ plan: 'INVESTOR' });
    });
    when('I save 25 buildings', async () => {
      for (const towerNumber of towerNumbers) {
        await saveFromSearch(towerNumber);
      }
    });
    then('all 25 appear in the Watchlist', async () => {
      await openTab('Watchlist');
      const list = await screen.findByTestId('watchlist');
      const rowIds = new Set<string>();
      // The list renders only the rows near the viewport.
      for (const y of [0, 600, 1200, 1800, 2400]) {
        await act(async () => fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y }, ...LIST_SIZES } }));
        (await within(list).findAllByTestId(/^building-row-/)).forEach(row => rowIds.add(row.props.testID));
      }
      expect(rowIds).toEqual(new Set(towerNumbers.map(towerNumber => `building-row-way-${towerNumber}`)));
    });
  });
});
