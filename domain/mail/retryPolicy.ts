import { HOUR_MS, MINUTE_MS } from '../time/duration';

/** Almost five days of attempts. */
export const MAX_MAIL_ATTEMPT_COUNT = 120;

/** Longer than any function's timeout, so two attempts never overlap. */
export const MAIL_LEASE_MS = 10 * MINUTE_MS;

/** 1, 2, 4, ... minutes after the first, second, third, ... failure. */
export function calculateMailRetryDelayMs(attemptCount: number): number {
  return Math.min(2 ** (attemptCount - 1) * MINUTE_MS, HOUR_MS);
}
