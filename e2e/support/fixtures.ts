import { test as baseTest, expect } from '@playwright/test';

import { AppDriver, type AppOptions } from './AppDriver';
import { hasRealData } from './environment';

export type { AppOptions };
export { expect };

// The browser itself logs each failed or refused request, which many tests cause on purpose.
const NETWORK_LOG = /^Failed to load resource/;

export const test = baseTest.extend<AppOptions & { app: AppDriver }>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  dataSet: ['sample', { option: true }],

  app: async ({ page, language, fontScale, safeAreaInsets, dataSet }, provide, testInfo) => {
    testInfo.skip(dataSet === 'real' && !hasRealData, 'Needs registry records in DATA_DIRECTORY');
    const consoleProblems: string[] = [];
    page.on('pageerror', error => consoleProblems.push(error.stack ?? error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type()) && !NETWORK_LOG.test(message.text())) {
        consoleProblems.push(message.text());
      }
    });
    await provide(new AppDriver(page, { language, fontScale, safeAreaInsets, dataSet }));
    const expectedProblem = testInfo.annotations.find(({ type }) => type === 'expectedConsoleError')?.description;
    expect(consoleProblems.filter(text => !expectedProblem || !text.includes(expectedProblem))).toEqual([]);
  },
});
