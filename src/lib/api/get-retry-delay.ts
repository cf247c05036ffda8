const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns the exponential backoff after `failureCount` consecutive failures, in milliseconds. */
export function getRetryDelay(failureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
