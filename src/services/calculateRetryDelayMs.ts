import { SECOND_MS } from '../../domain/time/duration';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Exponential backoff: 1, 2, 4 … 30 s, from a `retryCount` of 0. */
export function calculateRetryDelayMs(retryCount: number): number {
  return Math.min(SECOND_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}
