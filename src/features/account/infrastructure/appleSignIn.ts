import { appleAuth } from '@invertase/react-native-apple-authentication';

import type { IdentityProviders } from '../application/ports';

export const appleSignIn: IdentityProviders['appleSignIn'] = {
  isAvailable: appleAuth.isSupported,
  async requestCredentials() {
    try {
      // The library generates the nonce, sends its SHA-256 to Apple and returns the raw value.
      const { identityToken, authorizationCode, nonce } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('Apple returned no identityToken or no authorizationCode');
      }
      return { identityToken, authorizationCode, nonce };
    } catch (error) {
      if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
