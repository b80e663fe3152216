import { GOOGLE_ANDROID_CLIENT_ID, GOOGLE_IOS_CLIENT_ID } from '@env';
import { Platform } from 'react-native';

import type { AccountAdapters } from '../../features/account';
import { appleSignIn } from '../../features/account/infrastructure/appleSignIn';
import { eventStreams } from '../../features/account/infrastructure/eventStreams';
import { createGoogleSignIn } from '../../features/account/infrastructure/googleSignIn';
import { keychain } from '../../features/account/infrastructure/keychain';

export function createAccountAdapters(): AccountAdapters {
  const googleClientId = Platform.select({ ios: GOOGLE_IOS_CLIENT_ID, android: GOOGLE_ANDROID_CLIENT_ID });
  return { keychain, eventStreams, appleSignIn, googleSignIn: createGoogleSignIn(googleClientId) };
}
