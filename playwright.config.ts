import { defineConfig } from '@playwright/test';

import {
  findChromium,
  getDatabaseUrl,
  hasRealData,
  PORT_OFFSET,
  PORTS,
  REAL_DATA_DIRECTORY,
  REPOSITORY_ROOT,
} from './e2e/support/environment';
import type { AppOptions } from './e2e/support/fixtures';

const STARTUP_TIMEOUT_MS = 300_000;
// Vite runs one preview server for each mode.
const PREVIEW_ARGUMENTS = `--config dev/preview/vite.config.mts --mode e2e-${PORT_OFFSET} --outDir ../../.dev/preview-${PORT_OFFSET} --logLevel error`;

const SCREENS = {
  standard: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 }, fontScale: 1 },
  small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 }, fontScale: 1 },
  'large-text': { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 }, fontScale: 1.4 },
};

function createApiServer(port: number, dataDirectory: string) {
  return {
    command: `poetry -C server run python -m dev prepare && poetry -C server run python -m dev serve --port ${port}`,
    url: `http://127.0.0.1:${port}/health`,
    env: {
      DATABASE_URL: getDatabaseUrl(`burjlens_e2e_${port}`),
      DATA_DIRECTORY: dataDirectory,
      DEV_DIRECTORY: `${REPOSITORY_ROOT}/.dev/e2e-${port}`,
      // Playwright forces colour, which would turn the progress spinner on.
      TTY_INTERACTIVE: '0',
      SMTP_URL: `smtp://127.0.0.1:${PORTS.smtp}`,
    },
  };
}

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  outputDir: `e2e/results/${PORT_OFFSET}`,
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...SCREENS[(process.env.SCREEN ?? 'standard') as keyof typeof SCREENS],
    baseURL: `http://127.0.0.1:${PORTS.preview}`,
    actionTimeout: 20_000,
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    {
      name: 'timing',
      testDir: 'bench/screens',
      // Hermes has no JIT compiler.
      use: { launchOptions: { executablePath: findChromium(), args: ['--js-flags=--jitless'] } },
    },
    { name: 'light', testDir: 'e2e/states', use: { deviceScaleFactor: 2 } },
    { name: 'dark', testDir: 'e2e/states', use: { deviceScaleFactor: 2, colorScheme: 'dark' } },
    { name: 'arabic', testDir: 'e2e/states', use: { deviceScaleFactor: 2, language: 'ar' } },
  ],
  webServer: [
    createApiServer(PORTS.sampleApi, ''),
    ...(hasRealData ? [createApiServer(PORTS.realApi, REAL_DATA_DIRECTORY)] : []),
    {
      command: `maildev --silent --ip 127.0.0.1 --smtp ${PORTS.smtp} --web ${PORTS.mailbox}`,
      url: `http://127.0.0.1:${PORTS.mailbox}/healthz`,
    },
    {
      // A development build, so that React's warnings reach the console that the tests watch.
      command: `vite build ${PREVIEW_ARGUMENTS} && vite preview ${PREVIEW_ARGUMENTS} --host 127.0.0.1 --port ${PORTS.preview}`,
      url: `http://127.0.0.1:${PORTS.preview}`,
      env: { NODE_ENV: process.env.NODE_ENV ?? 'development' },
    },
  ].map(server => ({ ...server, timeout: STARTUP_TIMEOUT_MS, reuseExistingServer: PORT_OFFSET !== 0 })),
});
