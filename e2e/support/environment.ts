import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Lets several runs share a machine: it shifts every port and names the databases. */
export const PORT_OFFSET = Number(process.env.E2E_PORT_OFFSET ?? 0);

export const PORTS = {
  preview: 5200 + PORT_OFFSET,
  sampleApi: 8100 + PORT_OFFSET,
  realApi: 8200 + PORT_OFFSET,
  smtp: 2500 + PORT_OFFSET,
  mailbox: 2600 + PORT_OFFSET,
};

/** Registry records are not part of the repository. Tests that need them skip without them. */
export const REAL_DATA_DIRECTORY = path.resolve(REPOSITORY_ROOT, process.env.DATA_DIRECTORY ?? '../shared/data/uae');
export const hasRealData = existsSync(REAL_DATA_DIRECTORY);

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Returns the URL of another database on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}
