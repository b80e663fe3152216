import { API_URL } from '@env';

import { createNativeAdapters, registerApp } from './src/app/bootstrap';

registerApp(createNativeAdapters(API_URL));
