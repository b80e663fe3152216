import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

import type { Keychain } from '../application/ports';

const service = 'com.burjlens.app.session';

export const keychain: Keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    // Readable when a background task launches the app on a locked phone, and never restored to another phone.
    await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteSecret() {
    await resetGenericPassword({ service });
  },
};
