import 'reflect-metadata';
import '../../global.css';
import './fonts.css';
import './preview.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/app/App';
import { createContainer } from '../../src/app/container';
import { applyInitialSettings, createFakes, type Fakes } from '../fakes';
import { expireSnapshot } from '../snapshotExpiry';
import { createBrowserAccountAdapters } from './accountAdapters';
import { browserStorage } from './browserStorage';

declare global {
  interface Window {
    /** Browser tests drive the fakes through these. */
    fakes: Fakes;
    storage: typeof browserStorage;
  }
}

const DEFAULT_API_PORT = 8000;

const options = Object.fromEntries(new URLSearchParams(location.search));
const fakes = createFakes(options, browserStorage);
window.fakes = fakes;
window.storage = browserStorage;

function updateNetworkStatus(): void {
  fakes.networkStatus.setState({ isOnline: navigator.onLine });
}

updateNetworkStatus();
window.addEventListener('online', updateNetworkStatus);
window.addEventListener('offline', updateNetworkStatus);
document.documentElement.style.fontSize = `${Number(options.fontScale ?? 1) * 100}%`;

const container = createContainer({
  ...fakes,
  ...createBrowserAccountAdapters(),
  storage: browserStorage,
  apiConfiguration: { baseUrl: `http://${location.hostname}:${Number(options.apiPort ?? DEFAULT_API_PORT)}` },
});

async function renderApp(): Promise<void> {
  await applyInitialSettings(container, options);
  // Browser tests name their own server, and keep the app's daily refresh.
  if (!options.apiPort) {
    await expireSnapshot(container);
  }
  createRoot(document.getElementById('root')!).render(<App container={container} />);
}

void renderApp();
