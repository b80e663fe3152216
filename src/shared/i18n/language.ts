import { useTranslation } from 'react-i18next';

export const LANGUAGES = ['en', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first of the device's languages that the app has, or English. */
export function selectSupportedLanguage(languageCodes: string[]): Language {
  return languageCodes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useIsRightToLeft(): boolean {
  return useLanguage() === 'ar';
}
