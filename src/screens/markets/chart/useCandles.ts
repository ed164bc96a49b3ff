import { useMemo, useState } from 'react';
import { joinCandlePages } from '../../../../domain/marketData/candlePages';
import { queryCandlePages } from '../../../../domain/marketData/queries';
import type {
  Candle,
  CandleInterval,
} from '../../../../domain/marketData/types';
import { useLiveQuery } from '../../../hooks/useLiveData';
import { useTicker } from '../../../hooks/useMarketData';
import { PAGES_PER_READ, useOlderPages } from './useOlderPages';

/**
 * The ticker's last two minutes. A finished minute leaves the ticker and
 * enters a page in separate snapshots, and would vanish between the two.
 */
function useRecentMinutes(marketId: string): Candle[] {
  const minuteCandle = useTicker(marketId)?.minuteCandle;
  const [minutes, setMinutes] = useState<Candle[]>([]);
  if (minuteCandle && minuteCandle !== minutes.at(-1)) {
    const earlierMinutes = minutes.filter(
      minute => minute.openTime < minuteCandle.openTime,
    );
    setMinutes([...earlierMinutes.slice(-1), minuteCandle]);
  }
  return minutes;
}

/** The loaded candles, oldest first. The last one follows the ticker. */
export function useCandles(marketId: string, interval: CandleInterval) {
  const series = { marketId, interval };
  const {
    data: livePages,
    error,
    reload,
  } = useLiveQuery(queryCandlePages(series, PAGES_PER_READ));
  const { pageGroups, ...paging } = useOlderPages(series, livePages);
  const recentMinutes = useRecentMinutes(marketId);
  const candles = useMemo(
    () =>
      livePages &&
      joinCandlePages(
        [...livePages, ...(pageGroups?.flat() ?? [])],
        interval,
        ...recentMinutes,
      ),
    [livePages, pageGroups, interval, recentMinutes],
  );
  return { candles, error, reload, paging };
}
