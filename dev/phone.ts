// The entry point of debug builds: native adapters, except for what a development build cannot have.
import { createNativeAdapters, registerApp } from '../src/app/bootstrap';

import { LogBox, NativeModules } from 'react-native';

import { createIdentityFakes } from './account.fake';
import { createBillingFakes } from './billing.fake';
import { expireSnapshot } from './snapshotExpiry';

const API_PORT = 8000;

// @gorhom/bottom-sheet passes dependency arrays to Reanimated, which ignores them on a phone.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

// The API runs on the computer that serves the bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;

const adapters = createNativeAdapters(`http://${metroHost}:${API_PORT}`);

const container = registerApp({
  ...adapters,
  ...createBillingFakes({}, adapters.storage),
  ...createIdentityFakes(),
});
void expireSnapshot(container);
