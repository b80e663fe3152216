import accountArabic from '../features/account/locales/ar.json';
import accountEnglish from '../features/account/locales/en.json';
import arArabic from '../features/ar/locales/ar.json';
import arEnglish from '../features/ar/locales/en.json';
import billingArabic from '../features/billing/locales/ar.json';
import billingEnglish from '../features/billing/locales/en.json';
import buildingArabic from '../features/building/locales/ar.json';
import buildingEnglish from '../features/building/locales/en.json';
import catalogArabic from '../features/catalog/locales/ar.json';
import catalogEnglish from '../features/catalog/locales/en.json';
import costsArabic from '../features/costs/locales/ar.json';
import costsEnglish from '../features/costs/locales/en.json';
import mapArabic from '../features/map/locales/ar.json';
import mapEnglish from '../features/map/locales/en.json';
import profileArabic from '../features/profile/locales/ar.json';
import profileEnglish from '../features/profile/locales/en.json';
import searchArabic from '../features/search/locales/ar.json';
import searchEnglish from '../features/search/locales/en.json';
import settingsArabic from '../features/settings/locales/ar.json';
import settingsEnglish from '../features/settings/locales/en.json';
import watchlistArabic from '../features/watchlist/locales/ar.json';
import watchlistEnglish from '../features/watchlist/locales/en.json';
import commonArabic from '../shared/i18n/locales/ar.json';
import commonEnglish from '../shared/i18n/locales/en.json';

/** One namespace for each feature. */
export const TRANSLATIONS = {
  en: {
    common: commonEnglish,
    settings: settingsEnglish,
    catalog: catalogEnglish,
    account: accountEnglish,
    billing: billingEnglish,
    costs: costsEnglish,
    watchlist: watchlistEnglish,
    building: buildingEnglish,
    ar: arEnglish,
    map: mapEnglish,
    search: searchEnglish,
    profile: profileEnglish,
  },
  ar: {
    common: commonArabic,
    settings: settingsArabic,
    catalog: catalogArabic,
    account: accountArabic,
    billing: billingArabic,
    costs: costsArabic,
    watchlist: watchlistArabic,
    building: buildingArabic,
    ar: arArabic,
    map: mapArabic,
    search: searchArabic,
    profile: profileArabic,
  },
};
