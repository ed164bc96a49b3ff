import { calculateReviewAllowance } from '../../../../domain/transfers/withdrawalReview';
import type { CallHandler } from '../../core/serverArea';
import { readWithdrawalLimits } from './withdrawalLimits';

export const getWithdrawalStatus: CallHandler<'getWithdrawalStatus'> = async (
  { symbol },
  context,
) => {
  const { user } = context.caller;
  const limits = await readWithdrawalLimits(context, user, symbol);
  return {
    reviewAllowanceKrw: calculateReviewAllowance({
      symbol,
      rollingTotalKrw: limits.rollingTotalKrw,
      firstKrwDepositAt: user.firstKrwDepositAt,
      now: limits.now,
    }),
    isPaused: limits.isPaused,
    hold: limits.hold,
  };
};
