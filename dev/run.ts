// `npm run dev`: prepares the database and a snapshot, then runs the API, Metro, the preview and a mailbox.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

const PORTS = { API: 8000, Metro: 8081, preview: 5173, mailbox: 1080, SMTP: 1025 };
// The development API accepts test logins, so other computers reach it only with --lan.
const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
const API_HOST = options.lan ? '0.0.0.0' : '127.0.0.1';
const RUN_PYTHON = ['-C', 'server', 'run', 'python'];

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function checkServerPackages(): void {
  const { error, status } = spawnSync('poetry', [...RUN_PYTHON, '-c', 'import burjlens, fastapi']);
  if (error) {
    exitWithMessage('Poetry was not found. Install it (pipx install poetry), then run: poetry -C server install');
  }
  if (status !== 0) {
    exitWithMessage("The server's packages are not installed. Run: poetry -C server install");
  }
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

async function checkPorts(): Promise<void> {
  for (const [name, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port))) {
      exitWithMessage(`Port ${port} (${name}) is in use. Stop the program that listens on it, then try again.`);
    }
  }
}

/** Poetry changes the working directory, so a relative DATA_DIRECTORY is resolved here. */
function resolveDataDirectory(): void {
  if (process.env.DATA_DIRECTORY) {
    process.env.DATA_DIRECTORY = path.resolve(process.env.DATA_DIRECTORY);
    if (!existsSync(process.env.DATA_DIRECTORY)) {
      exitWithMessage(`DATA_DIRECTORY ${process.env.DATA_DIRECTORY} does not exist. Unset it to use the sample.`);
    }
  }
}

function prepareServer(): void {
  const { status } = spawnSync('poetry', [...RUN_PYTHON, '-m', 'dev', 'prepare'], { stdio: 'inherit' });
  if (status !== 0) {
    process.exit(1);
  }
}

async function runServices(): Promise<void> {
  console.log(`Preview: http://localhost:${PORTS.preview}/?demoMode=true\nMailbox: http://localhost:${PORTS.mailbox}`);
  const { result } = concurrently(
    [
      { name: 'api', command: `poetry ${RUN_PYTHON.join(' ')} -m dev serve --host ${API_HOST} --port ${PORTS.API}` },
      { name: 'metro', command: `react-native start --no-interactive --port ${PORTS.Metro}` },
      { name: 'preview', command: `vite --config dev/preview/vite.config.mts --port ${PORTS.preview}` },
      { name: 'mailbox', command: `maildev --ip 127.0.0.1 --smtp ${PORTS.SMTP} --web ${PORTS.mailbox}` },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  await result.catch(() => process.exit(1));
}

resolveDataDirectory();
checkServerPackages();
void checkPorts().then(prepareServer).then(runServices);
