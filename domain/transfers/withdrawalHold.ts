import type { User } from '../auth/types';
import { DAY_MS, type EpochMs } from '../time/duration';
import type { WithdrawalHold } from './types';

const HOLD_DURATION_MS = DAY_MS;

const HOLD_CAUSES = [
  { field: 'passwordChangedAt', reason: 'password_changed' },
  { field: 'mfaResetAt', reason: 'mfa_reset' },
  { field: 'bankAccountChangedAt', reason: 'bank_account_changed' },
] as const;

type SecurityChangeTimes = Pick<User, (typeof HOLD_CAUSES)[number]['field']>;

/** Of the holds in force at `now`, returns the one that ends last. */
export function findWithdrawalHold(
  changeTimes: SecurityChangeTimes,
  now: EpochMs,
): WithdrawalHold | undefined {
  return HOLD_CAUSES.flatMap(({ field, reason }) => {
    const changedAt = changeTimes[field];
    return changedAt === undefined
      ? []
      : [{ reason, endsAt: changedAt + HOLD_DURATION_MS }];
  })
    .filter(hold => hold.endsAt > now)
    .sort((a, b) => b.endsAt - a.endsAt)[0];
}
