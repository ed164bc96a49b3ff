import { SECOND_MS, type EpochMs } from '../../domain/time/duration';

export const TOTP_STEP_MS = 30 * SECOND_MS;

export function getRemainingStepMs(now: EpochMs): number {
  return TOTP_STEP_MS - (now % TOTP_STEP_MS);
}
