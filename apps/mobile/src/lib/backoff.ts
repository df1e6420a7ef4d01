const INITIAL_DELAY_MS = 1_000;

/** Doubles from 1 s up to `maxDelayMs`. Jitter keeps devices from retrying together after an outage. */
export function calculateRetryDelay(failureCount: number, maxDelayMs: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** failureCount, maxDelayMs) * (0.5 + Math.random() / 2);
}
