import type {
  EventStreamRequest,
  EventStreams,
  IdentityProvider,
  Keychain,
  StreamEventName,
} from '../src/features/account/application/ports';
import type { Unsubscribe } from '../src/shared/di';
import type { FakeOptions } from './fakeOptions';

/** The test login of the Apple and Google buttons. The development server takes an address as the identity token. */
export const TEST_LOGIN_EMAIL = 'tester@example.com';

export class FakeKeychain implements Keychain {
  secret: string | null = null;

  async readSecret(): Promise<string | null> {
    return this.secret;
  }

  async writeSecret(secret: string): Promise<void> {
    this.secret = secret;
  }

  async deleteSecret(): Promise<void> {
    this.secret = null;
  }
}

export class FakeIdentityProvider<Credentials> implements IdentityProvider<Credentials> {
  isAvailable = true;
  outcome: 'approved' | 'cancelled' | 'failed' = 'approved';

  constructor(private readonly credentials: Credentials) {}

  async requestCredentials(): Promise<Credentials | null> {
    if (this.outcome === 'failed') {
      throw new Error('The identity provider failed');
    }
    return this.outcome === 'approved' ? this.credentials : null;
  }
}

export class FakeEventStreams implements EventStreams {
  readonly openRequests = new Set<EventStreamRequest>();

  openStream(request: EventStreamRequest): Unsubscribe {
    this.openRequests.add(request);
    return () => this.openRequests.delete(request);
  }

  sendEvent(name: StreamEventName): void {
    [...this.openRequests].forEach(request => request.onEvent(name));
  }

  sendError(status: number): void {
    [...this.openRequests].forEach(request => request.onError(status));
  }
}

export function createIdentityFakes(email = TEST_LOGIN_EMAIL) {
  return {
    appleSignIn: new FakeIdentityProvider({ identityToken: email, authorizationCode: 'code', nonce: 'nonce' }),
    googleSignIn: new FakeIdentityProvider({ identityToken: email }),
  };
}

/** The option `email` is the address that the Apple and Google buttons sign in with. */
export function createAccountFakes(options: FakeOptions) {
  return { ...createIdentityFakes(options.email), keychain: new FakeKeychain(), eventStreams: new FakeEventStreams() };
}
