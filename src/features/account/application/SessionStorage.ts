import * as v from 'valibot';

import { type KeyValueStorage, StoredDocument } from '../../../shared/storage';
import { type Account, accountSchema } from '../domain/account';
import type { Keychain } from './ports';

export interface Session {
  token: string;
  account: Account;
}

export interface StoredSessions {
  session: Session | null;
  /** Tokens of sign-outs that the server has not confirmed yet. */
  tokensToRevoke: string[];
}

const NO_SESSIONS: StoredSessions = { session: null, tokensToRevoke: [] };

const secretSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ token: v.nullable(v.string()), tokensToRevoke: v.array(v.string()) }),
);

/** Tokens go to the keychain, and the account to ordinary storage. A session needs both. */
export class SessionStorage {
  private readonly document: StoredDocument<{ account: Account | null }>;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    storage: KeyValueStorage,
    private readonly keychain: Keychain,
  ) {
    this.document = new StoredDocument(storage, {
      name: 'account',
      formatVersion: 1,
      schema: v.object({ account: v.nullable(accountSchema) }),
    });
  }

  async read(): Promise<StoredSessions> {
    const stored = await this.document.read();
    if (!stored) {
      // The iOS keychain survives an uninstall, and a new installation must start signed out.
      await this.keychain.deleteSecret();
      return NO_SESSIONS;
    }
    const secret = v.safeParse(secretSchema, await this.keychain.readSecret());
    if (!secret.success) {
      return NO_SESSIONS;
    }
    const { token, tokensToRevoke } = secret.output;
    return { session: token && stored.account ? { token, account: stored.account } : null, tokensToRevoke };
  }

  /** Writes run in call order. */
  write(sessions: StoredSessions): Promise<void> {
    const write = this.lastWrite.then(() => this.writeSessions(sessions));
    this.lastWrite = write.catch(() => {});
    return write;
  }

  private async writeSessions({ session, tokensToRevoke }: StoredSessions): Promise<void> {
    const hasTokens = session !== null || tokensToRevoke.length > 0;
    // Neither write waits for the other, because either one alone ends a session.
    await Promise.all([
      hasTokens
        ? this.keychain.writeSecret(JSON.stringify({ token: session?.token ?? null, tokensToRevoke }))
        : this.keychain.deleteSecret(),
      this.document.write({ account: session?.account ?? null }),
    ]);
  }
}
