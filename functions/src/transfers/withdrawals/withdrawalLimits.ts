import type { User } from '../../../../domain/auth/types';
import { queryWithdrawalsAfter } from '../../../../domain/transfers/queries';
import { findWithdrawalHold } from '../../../../domain/transfers/withdrawalHold';
import {
  ROLLING_TOTAL_WINDOW_MS,
  calculateRollingTotal,
} from '../../../../domain/transfers/withdrawalReview';
import { readPasswordChangeTime } from '../../auth/passwordChangeTime';
import type { ServerDependencies } from '../../core/dependencies';
import {
  readDocument,
  readQuery,
  requireDocument,
  type ReadScope,
} from '../../core/firestore';

/** Reads what limits the user's withdrawals of one asset, besides the balance. */
export async function readWithdrawalLimits(
  scope: ServerDependencies & ReadScope,
  user: User,
  symbol: string,
) {
  const now = scope.clock.now();
  const [asset, pause, recentWithdrawals, passwordChangedAt] =
    await Promise.all([
      requireDocument(scope, 'assets', symbol),
      readDocument(scope, 'withdrawalPauses', symbol),
      readQuery(
        scope,
        queryWithdrawalsAfter(user.id, now - ROLLING_TOTAL_WINDOW_MS),
      ),
      readPasswordChangeTime(scope, user),
    ]);
  return {
    now,
    asset,
    isPaused: pause !== undefined,
    hold: findWithdrawalHold({ ...user, passwordChangedAt }, now),
    rollingTotalKrw: calculateRollingTotal(recentWithdrawals),
  };
}

export type WithdrawalLimits = Awaited<ReturnType<typeof readWithdrawalLimits>>;
