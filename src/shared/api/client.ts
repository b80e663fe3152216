import axios, { type AxiosAdapter, type AxiosInstance, isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import { createToken } from '../di';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 3;
const RETRY_BASE_DELAY_MS = 250;

export interface ApiConfiguration {
  /** The server's origin, without a trailing slash. */
  baseUrl: string;
  /** Replaces the network transport. */
  adapter?: AxiosAdapter;
}

export const API_CONFIGURATION = createToken<ApiConfiguration>('ApiConfiguration');
export const API_CLIENT = createToken<AxiosInstance>('ApiClient');

export function createApiClient({ baseUrl, adapter }: ApiConfiguration): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    // Requests can carry the session token, which must reach no other host.
    allowAbsoluteUrls: false,
  });
  axiosRetry(client, {
    retries: RETRY_COUNT,
    retryCondition: error => (error.response?.status ?? 0) >= 500,
    retryDelay: (retryCount, error) => exponentialDelay(retryCount, error, RETRY_BASE_DELAY_MS),
    shouldResetTimeout: true,
  });
  return client;
}

/** Returns the stable `code` of the server's error body, or null if the failure has none. */
export function getApiErrorCode(error: unknown): string | null {
  return (isAxiosError<{ code?: string } | undefined>(error) && error.response?.data?.code) || null;
}

export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}
