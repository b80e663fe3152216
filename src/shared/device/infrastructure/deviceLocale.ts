import { getLocales } from 'react-native-localize';

import type { DeviceLocale } from '../ports';

export const nativeDeviceLocale: DeviceLocale = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
};
