import { queryLastTradingDayBefore } from '../../../../domain/portfolio/queries';
import {
  calculateRealisedPnl,
  getPeriodStartDate,
  type PnlPeriod,
  type RealisedPnl,
} from '../../../../domain/portfolio/realisedPnl';
import { toKstDate } from '../../../../domain/time/kst';
import { queryLatestTradingDay } from '../../../../domain/trading/queries';
import { combineLoadables, type Loadable } from '../../../hooks/loadable';
import { useUserQuery } from '../../../hooks/useLiveData';
import { useServices } from '../../../hooks/useServices';

export function useRealisedPnl(period: PnlPeriod): Loadable<RealisedPnl> {
  const startDate = getPeriodStartDate(
    period,
    toKstDate(useServices().clock.now()),
  );
  const latestDays = useUserQuery(queryLatestTradingDay);
  const earlierDays = useUserQuery(userId =>
    queryLastTradingDayBefore(userId, startDate),
  );
  return combineLoadables(
    [latestDays, earlierDays],
    latestDays.data &&
      earlierDays.data &&
      calculateRealisedPnl(latestDays.data[0], earlierDays.data[0]),
  );
}
