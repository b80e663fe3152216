import type { AccountAdapters } from '../../src/features/account';
import { eventStreams } from '../../src/features/account/infrastructure/eventStreams';

const SECRET_KEY = 'keychain';

/** The preview talks to a real server, and its session must survive a reload. */
export function createBrowserAccountAdapters(): Pick<AccountAdapters, 'keychain' | 'eventStreams'> {
  return {
    eventStreams,
    keychain: {
      readSecret: async () => localStorage.getItem(SECRET_KEY),
      writeSecret: async secret => localStorage.setItem(SECRET_KEY, secret),
      deleteSecret: async () => localStorage.removeItem(SECRET_KEY),
    },
  };
}
