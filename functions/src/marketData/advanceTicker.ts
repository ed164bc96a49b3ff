import type { Firestore } from 'firebase-admin/firestore';
import {
  appendMinuteCandle,
  joinCandlePages,
} from '../../../domain/marketData/candlePages';
import {
  CANDLE_INTERVALS,
  getOpenTime,
} from '../../../domain/marketData/intervals';
import { queryCandlePages } from '../../../domain/marketData/queries';
import { getFirstWholeHour } from '../../../domain/marketData/rollingWindow';
import { createTicker } from '../../../domain/marketData/ticker';
import type {
  Candle,
  CandleInterval,
  CandlePage,
  Ticker,
} from '../../../domain/marketData/types';
import type { EpochMs } from '../../../domain/time/duration';
import { readQuery } from '../core/firestore';

/** The newest page can hold one candle; the one before it is full. */
const HISTORY_PAGE_COUNT = 2;

export interface AdvancedTicker {
  ticker: Ticker;
  /** The pages that took the finished minute, if one has finished. */
  changedPages: CandlePage[];
}

async function readCandles(
  firestore: Firestore,
  { id: marketId, minuteCandle }: Ticker,
  interval: CandleInterval,
  beforeTime?: EpochMs,
): Promise<Candle[]> {
  const pages = await readQuery(
    { firestore },
    queryCandlePages({ marketId, interval }, HISTORY_PAGE_COUNT, beforeTime),
  );
  return joinCandlePages(pages, interval, minuteCandle);
}

async function appendFinishedMinute(
  firestore: Firestore,
  { id: marketId, minuteCandle }: Ticker,
): Promise<CandlePage[]> {
  if (!minuteCandle) {
    return [];
  }
  return Promise.all(
    CANDLE_INTERVALS.map(async interval => {
      const series = { marketId, interval };
      const [newestPage] = await readQuery(
        { firestore },
        queryCandlePages(series, 1),
      );
      return appendMinuteCandle(series, newestPage, minuteCandle);
    }),
  );
}

/**
 * Moves `ticker` to the minute of `now`, and writes nothing. The caller's
 * transaction must have read `ticker`: pages change only together with it, so
 * they are read here without locks.
 */
export async function advanceTicker(
  firestore: Firestore,
  ticker: Ticker,
  now: EpochMs,
): Promise<AdvancedTicker> {
  if (getOpenTime(now, '1m') <= ticker.ts) {
    // Another instance's clock can be ahead, and `ts` must never decrease.
    const ts = Math.max(ticker.ts, now);
    return { ticker: { ...ticker, ts }, changedPages: [] };
  }
  const [minuteCandles, hourCandles, changedPages] = await Promise.all([
    readCandles(firestore, ticker, '1m', getFirstWholeHour(now)),
    readCandles(firestore, ticker, '1h'),
    appendFinishedMinute(firestore, ticker),
  ]);
  return {
    ticker: createTicker(ticker, { minuteCandles, hourCandles }, now),
    changedPages,
  };
}
