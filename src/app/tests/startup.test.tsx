import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, launchApp, renderApp, setOnline } from '../../../dev/jest/testDevice';

describe('first launch', () => {
  it('asks for a connection when there is no snapshot and no network', async () => {
    const device = createTestDevice();
    setOnline(device, false);

    await renderApp(device);

    expect(await screen.findByText('Connect once to download prices')).toBeOnTheScreen();
  });

  it('recovers by itself when the network comes back', async () => {
    const device = createTestDevice();
    setOnline(device, false);
    await renderApp(device);
    await screen.findByText('Connect once to download prices');

    act(() => setOnline(device, true));

    expect(await screen.findByTestId('tab-Search')).toBeOnTheScreen();
  });

  it('downloads again when the user retries', async () => {
    const device = createTestDevice();
    device.api.isReachable = false;
    await renderApp(device);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    device.api.isReachable = true;

    fireEvent.press(retryButton);

    expect(await screen.findByTestId('tab-Search')).toBeOnTheScreen();
  });

  it("uses the device's language", async () => {
    await launchApp(createTestDevice({ options: { language: 'ar' } }));

    expect(screen.getByTestId('tab-Map')).toHaveAccessibleName('الخريطة');
  });
});

describe('an unexpected error', () => {
  const storageError = new Error('Storage is unavailable');

  async function launchWithFailingStorage() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const device = createTestDevice();
    jest.spyOn(device.storage, 'getMany').mockRejectedValueOnce(storageError);
    await renderApp(device);
    await screen.findByText('Something went wrong');
    return device;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('is reported', async () => {
    const device = await launchWithFailingStorage();

    expect(device.crashReporter.errors).toEqual([storageError]);
  });

  it('lets the user start the app again', async () => {
    await launchWithFailingStorage();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByTestId('tab-Search')).toBeOnTheScreen();
  });
});
