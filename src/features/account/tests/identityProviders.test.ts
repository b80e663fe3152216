import { appleAuth } from '@invertase/react-native-apple-authentication';
import { authorize } from 'react-native-app-auth';

import { appleSignIn } from '../infrastructure/appleSignIn';
import { createGoogleSignIn } from '../infrastructure/googleSignIn';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { performRequest: jest.fn(), Operation: {}, Scope: {}, Error: { CANCELED: '1001' } },
}));

describe('Apple sign-in', () => {
  it('returns the token, the authorization code and the raw nonce', async () => {
    const credentials = { identityToken: 'token', authorizationCode: 'code', nonce: 'raw' };
    (appleAuth.performRequest as jest.Mock).mockResolvedValue({ ...credentials, email: 'user@example.com' });

    expect(await appleSignIn.requestCredentials()).toEqual(credentials);
  });

  it('resolves to null when the user cancels', async () => {
    jest.mocked(appleAuth.performRequest).mockRejectedValue({ code: '1001' });

    expect(await appleSignIn.requestCredentials()).toBeNull();
  });
});

describe('Google sign-in', () => {
  const googleSignIn = createGoogleSignIn('client-id');

  it('is unavailable without a client id', () => {
    expect(createGoogleSignIn(undefined).isAvailable).toBe(false);
  });

  it('returns the identity token only', async () => {
    (authorize as jest.Mock).mockResolvedValue({ idToken: 'identity', accessToken: 'access' });

    expect(await googleSignIn.requestCredentials()).toEqual({ identityToken: 'identity' });
  });

  it.each(['User cancelled flow', 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'])(
    'resolves to null for "%s"',
    async message => {
      jest.mocked(authorize).mockRejectedValue(new Error(message));

      expect(await googleSignIn.requestCredentials()).toBeNull();
    },
  );

  it('rejects on any other failure', async () => {
    jest.mocked(authorize).mockRejectedValue(new Error('Network error'));

    await expect(googleSignIn.requestCredentials()).rejects.toThrow('Network error');
  });
});
