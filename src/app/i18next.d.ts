import 'i18next';

import type { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof TRANSLATIONS)['en'];
  }
}
