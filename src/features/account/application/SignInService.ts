import type { AxiosInstance } from 'axios';
import * as v from 'valibot';

import { type ApiSchemas, getApiErrorCode, isConnectionError } from '../../../shared/api';
import type { Language } from '../../../shared/i18n';
import { accountSchema, IDENTITY_PROVIDER_NAMES, type IdentityProviderName } from '../domain/account';
import type { IdentityProvider, IdentityProviders } from './ports';
import type { SessionService } from './SessionService';

const PROVIDER_PATHS = { APPLE: '/auth/apple', GOOGLE: '/auth/google' };

const sessionSchema = v.object({ token: v.string(), account: accountSchema });

const FAILURES_BY_CODE = {
  invalid_request: 'invalidEmail',
  invalid_code: 'invalidCode',
  too_many_attempts: 'tooManyAttempts',
  rate_limited: 'rateLimited',
} as const;

export type SignInFailure = (typeof FAILURES_BY_CODE)[keyof typeof FAILURES_BY_CODE] | 'unreachable' | 'unknown';

export function classifySignInError(error: unknown): SignInFailure {
  const code = getApiErrorCode(error) as keyof typeof FAILURES_BY_CODE;
  return FAILURES_BY_CODE[code] ?? (isConnectionError(error) ? 'unreachable' : 'unknown');
}

export class SignInService {
  private readonly providers: Record<IdentityProviderName, IdentityProvider<object>>;

  constructor(
    private readonly apiClient: AxiosInstance,
    private readonly sessionService: SessionService,
    { appleSignIn, googleSignIn }: IdentityProviders,
  ) {
    this.providers = { APPLE: appleSignIn, GOOGLE: googleSignIn };
  }

  getAvailableProviders(): IdentityProviderName[] {
    return IDENTITY_PROVIDER_NAMES.filter(name => this.providers[name].isAvailable);
  }

  /** Resolves without a session if the user cancels. */
  async signInWithProvider(name: IdentityProviderName): Promise<void> {
    const credentials = await this.providers[name].requestCredentials();
    if (credentials) {
      await this.exchangeCredentials(PROVIDER_PATHS[name], credentials);
    }
  }

  async requestCode(email: string, language: Language): Promise<void> {
    await this.apiClient.post('/auth/email/request', { email, language } satisfies ApiSchemas['EmailCodeRequest']);
  }

  signInWithCode(email: string, code: string): Promise<void> {
    const body: ApiSchemas['EmailCodeVerification'] = { email, code };
    return this.exchangeCredentials('/auth/email/verify', body);
  }

  private async exchangeCredentials(path: string, credentials: object): Promise<void> {
    const response = await this.apiClient.post<ApiSchemas['SignInResponse']>(path, credentials);
    await this.sessionService.startSession(v.parse(sessionSchema, response.data));
  }
}
