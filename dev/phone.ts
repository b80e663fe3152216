// The entry point of debug builds: native adapters, except for what a development build cannot have.
import { createNativeAdapters, registerApp } from '../src/app/bootstrap';

import { NativeModules } from 'react-native';

import { createIdentityFakes } from './account.fake';
import { createBillingFakes } from './billing.fake';

const API_PORT = 8000;

// The API runs on the computer that serves the bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;

const adapters = createNativeAdapters(`http://${metroHost}:${API_PORT}`);

registerApp({
  ...adapters,
  ...createBillingFakes({}, adapters.storage),
  ...createIdentityFakes(),
});
