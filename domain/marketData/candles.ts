import { addAmounts, Decimal } from '../money/decimal';
import type { EpochMs } from '../time/duration';
import { getOpenTime } from './intervals';
import type { Candle, CandleInterval, PublicTrade } from './types';

/** Combines consecutive periods; the result keeps the earlier `openTime`. */
export function mergeCandles(earlier: Candle, later: Candle): Candle {
  return {
    openTime: earlier.openTime,
    open: earlier.open,
    high: Decimal.max(earlier.high, later.high).toFixed(),
    low: Decimal.min(earlier.low, later.low).toFixed(),
    close: later.close,
    volume: addAmounts(earlier.volume, later.volume),
    turnover: addAmounts(earlier.turnover, later.turnover),
  };
}

/** `trades` are in execution order, and there must be at least one. */
export function createMinuteCandle(
  trades: readonly Pick<PublicTrade, 'price' | 'qty'>[],
  time: EpochMs,
): Candle {
  const openTime = getOpenTime(time, '1m');
  return trades
    .map(({ price, qty }) => ({
      openTime,
      open: price,
      high: price,
      low: price,
      close: price,
      volume: qty,
      turnover: Decimal.mul(price, qty).toFixed(),
    }))
    .reduce(mergeCandles);
}

/** Groups `candles`, oldest first and none longer than `interval`. */
export function aggregateCandles(
  candles: readonly Candle[],
  interval: CandleInterval,
): Candle[] {
  const candlesByOpenTime = new Map<EpochMs, Candle>();
  for (const candle of candles) {
    const openTime = getOpenTime(candle.openTime, interval);
    const earlier = candlesByOpenTime.get(openTime);
    candlesByOpenTime.set(
      openTime,
      earlier ? mergeCandles(earlier, candle) : { ...candle, openTime },
    );
  }
  return [...candlesByOpenTime.values()];
}
