import { type AppAuthError, authorize } from 'react-native-app-auth';

import type { IdentityProviders } from '../application/ports';

const ISSUER = 'https://accounts.google.com';
const REDIRECT_URL = 'com.burjlens.app:/oauth2redirect';
// The library has no error code for a closed browser. These are AppAuth's messages on Android and on iOS.
const CANCELLATION_MESSAGE = /User cancelled flow|org\.openid\.appauth\.general\D*-3\b/;

function isCancellation({ code, message }: AppAuthError): boolean {
  return code === 'access_denied' || CANCELLATION_MESSAGE.test(message);
}

/** Without `clientId`, Google is not offered. */
export function createGoogleSignIn(clientId = ''): IdentityProviders['googleSignIn'] {
  return {
    isAvailable: clientId !== '',
    async requestCredentials() {
      try {
        const { idToken } = await authorize({
          issuer: ISSUER,
          clientId,
          redirectUrl: REDIRECT_URL,
          scopes: ['openid', 'email'],
          additionalParameters: { prompt: 'select_account' },
        });
        return { identityToken: idToken };
      } catch (error) {
        if (isCancellation(error as AppAuthError)) {
          return null;
        }
        throw error;
      }
    },
  };
}
