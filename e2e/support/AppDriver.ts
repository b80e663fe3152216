import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import type { FakeOptions } from '../../dev/fakeOptions';
import { TRANSLATIONS } from '../../src/app/translations';
import type { Snapshot } from '../../src/features/catalog';
import type { Language } from '../../src/shared/i18n';
import type { TabParams } from '../../src/shared/navigation';
import { PORTS } from './environment';

const SWIPE_STEP_COUNT = 10;

export interface AppOptions {
  language: Language;
  fontScale: number;
  safeAreaInsets: { top: number; bottom: number };
  dataSet: 'sample' | 'real';
}

/** One phone with the app on it. */
export class AppDriver {
  /** The app's own strings, in the language of the test: `app.t('catalog:noPrice')`. */
  readonly t: TFunction<['common', ...(keyof (typeof TRANSLATIONS)['en'])[]]>;
  readonly apiUrl: string;

  constructor(
    readonly page: Page,
    readonly options: AppOptions,
  ) {
    const i18n = createInstance();
    void i18n.init({
      resources: TRANSLATIONS,
      lng: options.language,
      defaultNS: 'common',
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    this.t = i18n.t as typeof this.t;
    this.apiUrl = `http://127.0.0.1:${options.dataSet === 'real' ? PORTS.realApi : PORTS.sampleApi}`;
  }

  /** Starts the app without waiting for it. Stored data stays between launches. */
  async start(fakeOptions: FakeOptions = {}): Promise<void> {
    const { language, fontScale, safeAreaInsets } = this.options;
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    const query = { language, fontScale: String(fontScale), apiPort: new URL(this.apiUrl).port, ...fakeOptions };
    await this.page.goto(`/?${new URLSearchParams(query)}`);
  }

  async launch(fakeOptions: FakeOptions = {}): Promise<void> {
    await this.start(fakeOptions);
    await this.page.getByTestId('tab-AR').waitFor({ state: 'attached' });
  }

  async openTab(name: keyof TabParams): Promise<void> {
    await this.page.getByTestId(`tab-${name}`).click();
  }

  /** Opens a building page as a shared link does. */
  async openBuilding(buildingId: string): Promise<void> {
    await this.page.evaluate(url => window.fakes.links.receiveUrl(url), `burjlens://b/${buildingId}`);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Inactive screens stay mounted, so this matches visible text only. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getRows(screenTestId = 'search-screen'): Locator {
    return this.page.getByTestId(screenTestId).getByTestId(/^building-row-/);
  }

  getSaveButtons(): Locator {
    return this.page.getByTestId('search-screen').getByTestId(/^save-/);
  }

  async search(query: string): Promise<void> {
    await this.openTab('Search');
    await this.page.getByTestId('search-field').fill(query);
  }

  async saveSearchResults(query: string, count: number): Promise<void> {
    await this.search(query);
    const saveLabel = new RegExp(`^${this.t('watchlist:saveBuilding', { name: '' })}`);
    // The list reorders its recycled rows in the document, so an index does not identify a row.
    const unsavedButtons = this.getSaveButtons().and(this.page.getByLabel(saveLabel));
    for (let savedCount = 0; savedCount < count; savedCount++) {
      const button = this.page.getByTestId((await unsavedButtons.first().getAttribute('data-testid'))!);
      await button.click();
      await expect(button).not.toHaveAccessibleName(saveLabel);
    }
  }

  async chooseOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  async fetchSnapshot(): Promise<Snapshot> {
    return (await fetch(`${this.apiUrl}/snapshot`)).json();
  }

  /** Drags with a finger from the centre of `target`. A mouse drag would also press it. */
  async swipe(target: Locator, deltaX: number, deltaY = 0): Promise<void> {
    const box = (await target.boundingBox())!;
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
      const fraction = step / SWIPE_STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: box.x + box.width / 2 + deltaX * fraction, y: box.y + box.height / 2 + deltaY * fraction }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
