import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { listRowNames, press } from '../../../../dev/jest/interactions';
import { createTestDevice, launchApp, openTab } from '../../../../dev/jest/testDevice';
import { WATCHLIST_SERVICE } from '../application/services';

async function showWatchlist(buildingIds: string[], options = {}) {
  const device = createTestDevice({ options });
  const service = (await launchApp(device)).resolve(WATCHLIST_SERVICE);
  for (const buildingId of buildingIds) {
    await act(() => service.addBuilding(buildingId, 'Former Tower'));
  }
  await openTab('Watchlist');
  await screen.findByTestId('watchlist-screen');
  return device;
}

async function swipeRow(buildingId: string, translationX: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${buildingId}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

describe('the Watchlist screen', () => {
  it('invites a first save when empty', async () => {
    await showWatchlist([]);

    expect(screen.getByText('Save towers to compare them here')).toBeOnTheScreen();
  });

  it('sorts by the chosen order', async () => {
    await showWatchlist(['way-1', 'way-3', 'way-2']);

    await press(screen.getByTestId('sort-button'));
    await press(await screen.findByRole('radio', { name: 'Lowest rent' }));

    expect(listRowNames()).toEqual(['Test Tower 3', 'Test Tower 2', 'Test Tower 1']);
  });

  it('removes a row on a long swipe', async () => {
    await showWatchlist(['way-1', 'way-2']);

    await swipeRow('way-1', -350);

    expect(listRowNames()).toEqual(['Test Tower 2']);
  });

  it('removes a row on a long swipe to the right in Arabic', async () => {
    await showWatchlist(['way-1', 'way-2'], { language: 'ar' });

    await swipeRow('way-1', 350);

    expect(listRowNames()).toEqual(['Test Tower 2']);
  });

  it('reveals Remove on a short swipe', async () => {
    await showWatchlist(['way-1']);

    await swipeRow('way-1', -70);

    expect(screen.getByRole('button', { name: 'Remove' })).toBeOnTheScreen();
  });

  it('removes a row through the screen-reader action', async () => {
    await showWatchlist(['way-1', 'way-2']);

    await act(async () =>
      fireEvent(screen.getByTestId('building-row-way-2'), 'accessibilityAction', {
        nativeEvent: { actionName: 'remove' },
      }),
    );

    expect(listRowNames()).toEqual(['Test Tower 1']);
  });

  it('undoes a removal, also above the limit', async () => {
    await showWatchlist(['way-1', 'way-2', 'way-3', 'way-4']);
    await swipeRow('way-1', -350);

    await press(screen.getByRole('button', { name: 'Undo' }));

    expect(listRowNames()).toContain('Test Tower 1');
  });

  it('keeps the name of a building that has left the snapshot', async () => {
    await showWatchlist(['way-999']);

    expect(screen.getByText('Former Tower')).toBeOnTheScreen();
    expect(screen.getByText('No longer in our data')).toBeOnTheScreen();
  });

  it('explains a list above the limit of the plan', async () => {
    await showWatchlist(['way-1', 'way-2', 'way-3', 'way-4']);

    expect(screen.getByText('Over your plan’s limit of 3')).toBeOnTheScreen();
  });

  it('says when a change could not be stored', async () => {
    const device = await showWatchlist(['way-1']);
    device.storage.remainingWriteCount = 0;

    await swipeRow('way-1', -350);

    expect(await screen.findByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  });

  it('lets the user choose no more than four buildings to compare', async () => {
    const buildingIds = ['way-1', 'way-2', 'way-3', 'way-4', 'way-5'];
    await showWatchlist(buildingIds, { plan: 'PRO' });
    await press(screen.getByTestId('compare-chip'));

    for (const buildingId of buildingIds) {
      await press(screen.getByTestId(`building-row-${buildingId}`));
    }

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  });
});
