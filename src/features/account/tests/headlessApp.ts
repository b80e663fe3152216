import type { TestDevice } from '../../../../dev/jest/testDevice';
import { createContainer, startServices } from '../../../app/container';
import type { Container, Unsubscribe } from '../../../shared/di';
import { SIGN_IN_SERVICE } from '../application/services';

/** Starts the app's services without screens, under fake timers. Starting a device again is a restart. */
export function setUpHeadlessApps(): (device: TestDevice) => Promise<Container> {
  const stopFunctions = new Map<TestDevice, Unsubscribe>();

  beforeEach(() => {
    jest.useFakeTimers();
  });

  afterEach(() => {
    stopFunctions.forEach(stop => stop());
    stopFunctions.clear();
    jest.useRealTimers();
  });

  return async device => {
    stopFunctions.get(device)?.();
    const container = createContainer(device);
    stopFunctions.set(device, await startServices(container));
    await flushPromises();
    return container;
  };
}

export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

export async function signIn(container: Container): Promise<void> {
  await container.resolve(SIGN_IN_SERVICE).signInWithProvider('GOOGLE');
  await flushPromises();
}
