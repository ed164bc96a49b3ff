import type { QuerySpec } from '../core/query';
import type { EpochMs } from '../time/duration';
import type { CandleSeriesKey } from './candlePages';

export function queryTickers(): QuerySpec<'tickers'> {
  return { collection: 'tickers' };
}

/** Newest page first; with `beforeTime`, only pages that start before it. */
export function queryCandlePages(
  { marketId, interval }: CandleSeriesKey,
  pageCount: number,
  beforeTime: EpochMs = Number.MAX_SAFE_INTEGER,
): QuerySpec<'candles'> {
  return {
    collection: 'candles',
    filters: [
      ['marketId', '==', marketId],
      ['interval', '==', interval],
      ['startTime', '<', beforeTime],
    ],
    orderBy: [['startTime', 'desc']],
    limit: pageCount,
  };
}
