import { MINUTE_MS, type EpochMs } from '../time/duration';

const MAX_MFA_FAILURE_COUNT = 5;
const MFA_LOCKOUT_MS = 15 * MINUTE_MS;

/** The wrong codes entered since the last correct code or lockout. */
export interface MfaAttempts {
  failureCount: number;
  lockedUntil?: EpochMs;
}

export const NO_MFA_FAILURES: MfaAttempts = { failureCount: 0 };

/** Returns the end of the lockout that is in force at `now`, if any. */
export function findLockoutEnd(
  { lockedUntil }: MfaAttempts,
  now: EpochMs,
): EpochMs | undefined {
  return lockedUntil !== undefined && lockedUntil > now
    ? lockedUntil
    : undefined;
}

export function addMfaFailure(
  attempts: MfaAttempts,
  now: EpochMs,
): MfaAttempts {
  const failureCount = attempts.failureCount + 1;
  return failureCount < MAX_MFA_FAILURE_COUNT
    ? { failureCount }
    : { failureCount: 0, lockedUntil: now + MFA_LOCKOUT_MS };
}

export function countRemainingAttempts(attempts: MfaAttempts): number {
  return MAX_MFA_FAILURE_COUNT - attempts.failureCount;
}
