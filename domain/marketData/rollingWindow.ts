import type { DecimalString } from '../money/decimal';
import { DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs } from '../time/duration';
import { getOpenTime } from './intervals';
import type { Candle } from './types';

/** Clock hours in the window, between its partial first and current hours. */
const WHOLE_HOUR_COUNT = 23;

/** Both series are oldest first and may extend outside the window. */
export interface CandleHistory {
  /** From the last candle before the window to its first whole hour. */
  minuteCandles: readonly Candle[];
  /** From the window's first whole hour to the last trade. */
  hourCandles: readonly Candle[];
}

export interface RollingWindow {
  /** Cover each trade of the window once, oldest first. */
  candles: Candle[];
  /** The last price before the window, or a younger market's first price. */
  referencePrice: DecimalString;
  /** The price at the end of each whole hour. */
  hourlyPrices: DecimalString[];
}

export function getFirstWholeHour(now: EpochMs): EpochMs {
  return getOpenTime(now, '1h') - WHOLE_HOUR_COUNT * HOUR_MS;
}

function findCloseBefore(candles: readonly Candle[], time: EpochMs) {
  return candles.filter(candle => candle.openTime < time).at(-1)?.close;
}

/** Selects the 1,440 minutes that end with the minute of `now`. */
export function selectRollingWindow(
  { minuteCandles, hourCandles }: CandleHistory,
  lastPrice: DecimalString,
  now: EpochMs,
): RollingWindow {
  const startTime = getOpenTime(now, '1m') + MINUTE_MS - DAY_MS;
  const firstWholeHour = getFirstWholeHour(now);
  const candles = [
    ...minuteCandles.filter(
      ({ openTime }) => openTime >= startTime && openTime < firstWholeHour,
    ),
    ...hourCandles.filter(({ openTime }) => openTime >= firstWholeHour),
  ];
  const referencePrice =
    findCloseBefore(minuteCandles, startTime) ?? candles[0]?.open ?? lastPrice;
  const hourlyPrices = Array.from(
    { length: WHOLE_HOUR_COUNT },
    (_, index) =>
      findCloseBefore(candles, firstWholeHour + (index + 1) * HOUR_MS) ??
      referencePrice,
  );
  return { candles, referencePrice, hourlyPrices };
}
