import type { EpochMs } from '../time/duration';
import { aggregateCandles } from './candles';
import type { Candle, CandleInterval, CandlePage } from './types';

/** Every page of a series but its newest holds exactly this many candles. */
export const CANDLES_PER_PAGE = 150;

export type CandleSeriesKey = Pick<CandlePage, 'marketId' | 'interval'>;

export function createCandlePage(
  { marketId, interval }: CandleSeriesKey,
  candles: Candle[],
  lastMinuteTime: EpochMs,
): CandlePage {
  const startTime = candles[0]?.openTime;
  if (startTime === undefined) {
    throw new Error(
      `candles must not be empty: marketId=${marketId}, interval=${interval}`,
    );
  }
  const id = `${marketId}_${interval}_${startTime}`;
  return { id, marketId, interval, startTime, lastMinuteTime, candles };
}

/** Returns the page that takes a finished minute: `newestPage` or a new one. */
export function appendMinuteCandle(
  series: CandleSeriesKey,
  newestPage: CandlePage | undefined,
  minuteCandle: Candle,
): CandlePage {
  const candles = aggregateCandles(
    [...(newestPage?.candles ?? []), minuteCandle],
    series.interval,
  );
  const pageCandles =
    candles.length > CANDLES_PER_PAGE ? candles.slice(-1) : candles;
  return createCandlePage(series, pageCandles, minuteCandle.openTime);
}

/**
 * Returns the candles of `pages`, oldest first, extended by those of a
 * ticker's `minuteCandles` that no page includes yet.
 */
export function joinCandlePages(
  pages: readonly CandlePage[],
  interval: CandleInterval,
  ...minuteCandles: (Candle | undefined)[]
): Candle[] {
  const candles = [...pages]
    .sort((a, b) => a.startTime - b.startTime)
    .flatMap(page => page.candles);
  const lastMinuteTime = Math.max(...pages.map(page => page.lastMinuteTime));
  const newMinutes = minuteCandles
    .filter(candle => candle !== undefined)
    .filter(candle => candle.openTime > lastMinuteTime);
  return [
    ...candles.slice(0, -1),
    ...aggregateCandles([...candles.slice(-1), ...newMinutes], interval),
  ];
}
