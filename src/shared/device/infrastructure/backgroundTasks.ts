import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundTasks } from '../ports';

// Shorter than a day, because the system skips runs; the task returns at once when it has nothing to do.
const MIN_INTERVAL_MINUTES = 6 * 60;

async function runTask(taskId: string, task: () => Promise<void>): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const nativeBackgroundTasks: BackgroundTasks = {
  async schedulePeriodicTask(task) {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runTask(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    );
  },
};

/** Android runs this task, without the user interface, after the app was terminated. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId, task),
  );
}
