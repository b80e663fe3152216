// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { SETTINGS_STORE } from '../features/settings';
import { APP_LIFECYCLE, DEVICE_LOCALE } from '../shared/device';
import { combineSubscriptions, type Container, createToken, type Unsubscribe } from '../shared/di';
import { type Language, selectSupportedLanguage } from '../shared/i18n';
import { TRANSLATIONS } from './translations';

export const I18N = createToken<i18n>('I18n');

function selectLanguage(container: Container): Language {
  const { language } = container.resolve(SETTINGS_STORE).getState();
  return language ?? selectSupportedLanguage(container.resolve(DEVICE_LOCALE).getLanguageCodes());
}

export function createI18n(container: Container): i18n {
  const instance = createInstance();
  void instance.init({
    resources: TRANSLATIONS,
    lng: selectLanguage(container),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Follows the language setting, and the device's language, which can change while the app is in the background. */
export async function startLanguage(container: Container): Promise<Unsubscribe> {
  const instance = container.resolve(I18N);
  const settingsStore = container.resolve(SETTINGS_STORE);

  async function applyLanguage(): Promise<void> {
    const language = selectLanguage(container);
    if (language !== instance.language) {
      await instance.changeLanguage(language);
    }
  }

  await settingsStore.load();
  await applyLanguage();
  return combineSubscriptions(
    settingsStore.subscribe(applyLanguage),
    container.resolve(APP_LIFECYCLE).subscribe(applyLanguage),
  );
}
