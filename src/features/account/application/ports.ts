import type { ApiSchemas } from '../../../shared/api';
import type { Unsubscribe } from '../../../shared/di';

/** One secret in the system's secure storage. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface IdentityProvider<Credentials> {
  readonly isAvailable: boolean;
  /** Shows the provider's own sign-in. Resolves to null if the user cancels. */
  requestCredentials(): Promise<Credentials | null>;
}

export const SERVER_EVENT_TYPES = ['snapshot_published', 'watchlist_changed', 'entitlement_changed'] as const;
export const STREAM_EVENT_NAMES = [...SERVER_EVENT_TYPES, 'ready', 'ping', 'session_revoked'] as const;

export type ServerEventType = (typeof SERVER_EVENT_TYPES)[number];
export type StreamEventName = (typeof STREAM_EVENT_NAMES)[number];

export interface EventStreamRequest {
  url: string;
  headers: Record<string, string>;
  onEvent(name: StreamEventName): void;
  /** `status` is that of the HTTP response, or 0 without one. */
  onError(status: number): void;
}

export interface EventStreams {
  /** Returns the function that closes the stream. When the server ends the stream, it opens again by itself. */
  openStream(request: EventStreamRequest): Unsubscribe;
}

export interface IdentityProviders {
  appleSignIn: IdentityProvider<ApiSchemas['AppleCredentials']>;
  googleSignIn: IdentityProvider<ApiSchemas['GoogleCredentials']>;
}

export interface AccountAdapters extends IdentityProviders {
  keychain: Keychain;
  eventStreams: EventStreams;
}
