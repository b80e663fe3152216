import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/app/App';
import { createContainer } from '../../src/app/container';
import type { Outline, Snapshot } from '../../src/features/catalog';
import type { Container } from '../../src/shared/di';
import type { TabParams } from '../../src/shared/navigation';
import { addAccountRoutes } from '../accountApi.fake';
import { FakeApi } from '../api.fake';
import { addBillingRoutes } from '../billingApi.fake';
import type { FakeOptions } from '../fakeOptions';
import { applyInitialSettings, createFakes } from '../fakes';
import { createSnapshot } from '../snapshot.fake';
import { FakeStorage } from '../storage.fake';

// The tab navigator updates its state 32 ms after a switch.
const TAB_TRANSITION_MS = 100;

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

interface TestDeviceSetup {
  snapshot?: Snapshot;
  outlines?: Outline[];
  options?: FakeOptions;
}

/** A phone and its server, both fake. They outlive the app, so launching it again is a restart. */
export function createTestDevice({ snapshot = createSnapshot(), outlines, options = {} }: TestDeviceSetup = {}) {
  const api = new FakeApi(snapshot, outlines);
  return {
    ...createFakes(options),
    options,
    api,
    accountApi: addAccountRoutes(api),
    billingApi: addBillingRoutes(api),
    storage: new FakeStorage(),
    apiConfiguration: { baseUrl: 'https://api.burjlens.example', adapter: api.adapter },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Renders the whole app without waiting for it to start. */
export async function renderApp(device: TestDevice): Promise<Container> {
  const container = createContainer(device);
  await applyInitialSettings(container, device.options);
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App container={container} />
    </SafeAreaProvider>,
  );
  return container;
}

/** Renders the whole app and waits for its tabs. */
export async function launchApp(device: TestDevice): Promise<Container> {
  const container = await renderApp(device);
  await screen.findByTestId('tab-AR', { includeHiddenElements: true });
  return container;
}

export async function waitForTabTransition(): Promise<void> {
  await act(() => new Promise(resolve => setTimeout(resolve, TAB_TRANSITION_MS)));
}

export async function openTab(name: keyof TabParams): Promise<void> {
  fireEvent.press(await screen.findByTestId(`tab-${name}`));
  await waitForTabTransition();
}

export function setOnline(device: TestDevice, isOnline: boolean): void {
  device.api.isReachable = isOnline;
  device.networkStatus.setState({ isOnline });
}
