import { aggregateCandles } from '../../domain/marketData/candles';
import {
  getOpenTime,
  INTERVAL_DURATIONS_MS,
} from '../../domain/marketData/intervals';
import type { Candle, CandleInterval } from '../../domain/marketData/types';
import type { Market } from '../../domain/reference/types';
import type { EpochMs } from '../../domain/time/duration';
import { generateCandles, type CandleSpan } from './generateCandles';
import { MARKET_PROFILES } from './marketProfiles';
import { SAMPLE_PRICES } from './samplePrices';

/** More than the two pages that a chart opens with, so that it can page. */
const MIN_CANDLE_COUNT = 320;

/** The 24-hour window without its current minute. */
const WINDOW_MINUTE_COUNT = 24 * 60 - 1;

/**
 * Groups `shorterCandles` by `interval`, and generates older candles back to
 * where a candle of `longerInterval` opens, so that none of those is partial.
 */
function extendHistory(
  source: Pick<CandleSpan, 'seed' | 'market' | 'profile'>,
  shorterCandles: Candle[],
  interval: CandleInterval,
  longerInterval: CandleInterval,
): Candle[] {
  const candles = aggregateCandles(shorterCandles, interval);
  const [firstCandle] = candles;
  if (!firstCandle) {
    throw new Error(`shorterCandles must not be empty: interval=${interval}`);
  }
  const durationMs = INTERVAL_DURATIONS_MS[interval];
  const missingCount = Math.max(1, MIN_CANDLE_COUNT - candles.length);
  const endTime = firstCandle.openTime;
  const startTime = getOpenTime(
    endTime - missingCount * durationMs,
    longerInterval,
  );
  const olderCandles = generateCandles({
    ...source,
    interval,
    candleCount: (endTime - startTime) / durationMs,
    endTime,
    endPrice: Number(firstCandle.open),
  });
  return [...olderCandles, ...candles];
}

/** Returns every interval's candles, which end at the market's sample price. */
export function generateMarketHistory(
  market: Market,
  now: EpochMs,
): Record<CandleInterval, Candle[]> {
  const profile = MARKET_PROFILES[market.id];
  if (!profile) {
    throw new Error(`MARKET_PROFILES has no entry: marketId=${market.id}`);
  }
  const source = { seed: market.id, market, profile };
  const endPrice = Number(SAMPLE_PRICES[market.id]);
  const windowMinutes = generateCandles({
    ...source,
    interval: '1m',
    candleCount: WINDOW_MINUTE_COUNT,
    endTime: getOpenTime(now, '1m'),
    endPrice,
    startPrice: endPrice / (1 + profile.change24hPct / 100),
  });
  const minutes = extendHistory(source, windowMinutes, '1m', '15m');
  const quarterHours = extendHistory(source, minutes, '15m', '1h');
  const hours = extendHistory(source, quarterHours, '1h', '1d');
  const days = extendHistory(source, hours, '1d', '1w');
  const weeks = extendHistory(source, days, '1w', '1w');
  return {
    '1m': minutes,
    '15m': quarterHours,
    '1h': hours,
    '1d': days,
    '1w': weeks,
  };
}
