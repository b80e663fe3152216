import { type AxiosInstance, isAxiosError } from 'axios';
import { createStore } from 'zustand';

import type { CrashReporter } from '../../../shared/device';
import type { Unsubscribe } from '../../../shared/di';
import type { Account } from '../domain/account';
import type { Session, SessionStorage } from './SessionStorage';

export const HTTP_UNAUTHORIZED = 401;

export interface SessionState {
  account: Account | null;
  /** True after the server, not the user, ended the session. */
  isSessionRejected: boolean;
}

export interface SessionDependencies {
  apiClient: AxiosInstance;
  sessionStorage: SessionStorage;
  crashReporter: CrashReporter;
}

function createAuthorization(token: string): string {
  return `Bearer ${token}`;
}

export class SessionService {
  readonly store = createStore<SessionState>(() => ({ account: null, isSessionRejected: false }));

  private session: Session | null = null;
  private tokensToRevoke: string[] = [];

  constructor(private readonly dependencies: SessionDependencies) {}

  /** If the keychain fails, the app starts signed out and the next launch tries again. */
  async load(): Promise<void> {
    try {
      const { session, tokensToRevoke } = await this.dependencies.sessionStorage.read();
      this.tokensToRevoke = tokensToRevoke;
      this.setSession(session);
    } catch (error) {
      this.dependencies.crashReporter.reportError(error);
    }
  }

  /** The value of the Authorization header, or null when signed out. */
  getAuthorization(): string | null {
    return this.session && createAuthorization(this.session.token);
  }

  /** Adds the bearer header to the API client's requests, and drops the session on a 401. */
  interceptRequests(): Unsubscribe {
    const { request, response } = this.dependencies.apiClient.interceptors;
    const requestId = request.use(config => {
      // A retry keeps its header, so a request made for one account never reaches another.
      config.headers.Authorization ??= this.getAuthorization();
      return config;
    });
    const responseId = response.use(undefined, (error: unknown) => {
      if (isAxiosError(error) && error.response?.status === HTTP_UNAUTHORIZED) {
        this.dropRejectedSession(error.config?.headers.Authorization);
      }
      throw error;
    });
    return () => {
      request.eject(requestId);
      response.eject(responseId);
    };
  }

  async startSession(session: Session): Promise<void> {
    await this.dependencies.sessionStorage.write({ session, tokensToRevoke: this.tokensToRevoke });
    this.setSession(session);
  }

  /** Does nothing if `authorization` belongs to an earlier session. */
  dropRejectedSession(authorization: unknown): void {
    if (this.session && authorization === this.getAuthorization()) {
      this.setSession(null, true);
      void this.storeSessions();
    }
  }

  /** Takes effect at once, also offline. The server revokes the token when it can be reached. */
  async signOut(): Promise<void> {
    if (this.session) {
      this.tokensToRevoke = [...this.tokensToRevoke, this.session.token];
      this.setSession(null);
      await this.storeSessions();
      await this.revokeTokens();
    }
  }

  /** Never rejects. A token that the server could not revoke stays queued. */
  async revokeTokens(): Promise<void> {
    for (const token of this.tokensToRevoke) {
      try {
        await this.dependencies.apiClient.post('/auth/logout', undefined, {
          headers: { Authorization: createAuthorization(token) },
          validateStatus: status => status < 300 || status === HTTP_UNAUTHORIZED,
        });
      } catch {
        return;
      }
      this.tokensToRevoke = this.tokensToRevoke.filter(queuedToken => queuedToken !== token);
      await this.storeSessions();
    }
  }

  async deleteAccount(): Promise<void> {
    await this.dependencies.apiClient.delete('/account');
    this.setSession(null);
    await this.storeSessions();
  }

  private setSession(session: Session | null, isSessionRejected = false): void {
    this.session = session;
    this.store.setState({ account: session?.account ?? null, isSessionRejected });
  }

  private storeSessions(): Promise<void> {
    const { sessionStorage, crashReporter } = this.dependencies;
    return sessionStorage
      .write({ session: this.session, tokensToRevoke: this.tokensToRevoke })
      .catch(error => crashReporter.reportError(error));
  }
}
