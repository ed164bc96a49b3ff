import type { User } from '../../../domain/auth/types';
import {
  findPlanIdHeldSince,
  getCostPeriodStart,
} from '../../../domain/fees/planCost';
import type { EpochMs } from '../../../domain/time/duration';
import { toKstDate } from '../../../domain/time/kst';
import { queryTradingDays } from '../../../domain/trading/queries';
import { useUserQuery } from '../../hooks/useLiveData';

export type CostPeriod = ReturnType<typeof useCostPeriod>;

/** The user's last 30 days: at most one document a day, however many fills. */
export function useCostPeriod(user: User | undefined, now: EpochMs) {
  const today = toKstDate(now);
  const firstDate = getCostPeriodStart(today);
  const days = useUserQuery(userId =>
    queryTradingDays(userId, firstDate, today),
  );
  return {
    days,
    /** The cost of any other plan is hypothetical. */
    heldPlanId: user && findPlanIdHeldSince(user, firstDate),
  };
}
