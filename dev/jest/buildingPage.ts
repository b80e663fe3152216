import { act, screen, waitFor } from '@testing-library/react-native';

import type { TestDevice } from './testDevice';

/** Opens a building page as a shared link does, and waits for its history request to end. */
export async function openBuildingPage(device: TestDevice, buildingId = 'way-1'): Promise<void> {
  await act(async () => device.links.receiveUrl(`burjlens://b/${buildingId}`));
  await screen.findByTestId('building-screen');
  await waitFor(() => expect(screen.queryByTestId('trend-LOADING')).not.toBeOnTheScreen());
}
