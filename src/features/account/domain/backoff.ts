const BASE_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each consecutive failure. The jitter keeps all devices from retrying at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
