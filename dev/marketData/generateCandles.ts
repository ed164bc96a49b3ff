import { INTERVAL_DURATIONS_MS } from '../../domain/marketData/intervals';
import type { Candle, CandleInterval } from '../../domain/marketData/types';
import { Decimal } from '../../domain/money/decimal';
import type { Market } from '../../domain/reference/types';
import { DAY_MS, type EpochMs } from '../../domain/time/duration';
import {
  createSeededRandom,
  drawNormal,
  type Random,
} from '../random/createSeededRandom';
import type { MarketProfile } from './marketProfiles';

export interface CandleSpan {
  seed: string;
  market: Market;
  profile: Omit<MarketProfile, 'change24hPct'>;
  interval: CandleInterval;
  candleCount: number;
  /** When the last candle closes. */
  endTime: EpochMs;
  endPrice: number;
  /** The first candle's open; left to the random walk if absent. */
  startPrice?: number;
}

/** Returns `count` logarithmic returns, shifted to sum to `total` if given. */
function drawReturns(
  random: Random,
  count: number,
  volatility: number,
  total?: number,
): number[] {
  const returns = Array.from(
    { length: count },
    () => drawNormal(random) * volatility,
  );
  const sum = returns.reduce((a, b) => a + b, 0);
  const shift = ((total ?? sum) - sum) / count;
  return returns.map(value => value + shift);
}

/** A random walk on the market's ticks; an equal span gives equal prices. */
export function generateCandles(span: CandleSpan): Candle[] {
  const { market, profile, interval, candleCount, startPrice, endPrice } = span;
  const random = createSeededRandom(`${span.seed}_${interval}_${endPrice}`);
  const durationMs = INTERVAL_DURATIONS_MS[interval];
  const dayCount = durationMs / DAY_MS;
  const volatility = profile.dailyVolatility * Math.sqrt(dayCount);
  const roundToTick = (price: number) =>
    new Decimal(price).toNearest(market.tickSize).toFixed();
  const drawWickRatio = () =>
    Math.exp(Math.abs(drawNormal(random)) * volatility * 0.5);

  const totalReturn = startPrice && Math.log(endPrice / startPrice);
  const steps = drawReturns(random, candleCount, volatility, totalReturn).map(
    logReturn => ({
      logReturn,
      // Larger moves trade more.
      weight:
        (0.4 + Math.abs(logReturn) / volatility) *
        Math.exp(drawNormal(random) * 0.8),
    }),
  );
  const weightTotal = steps.reduce((sum, step) => sum + step.weight, 0);
  const turnoverPerWeight =
    (profile.dailyTurnoverKrw * dayCount * candleCount) / weightTotal;

  // The walk runs backwards, because the last close is the price that is fixed.
  const candles: Candle[] = [];
  let close = endPrice;
  for (const { logReturn, weight } of steps) {
    const open = close / Math.exp(logReturn);
    const turnover = Math.round(weight * turnoverPerWeight);
    candles.push({
      openTime: span.endTime - (candles.length + 1) * durationMs,
      open: roundToTick(open),
      high: roundToTick(Math.max(open, close) * drawWickRatio()),
      low: roundToTick(Math.min(open, close) / drawWickRatio()),
      close: roundToTick(close),
      volume: new Decimal(turnover / close).toDecimalPlaces(4).toFixed(),
      turnover: String(turnover),
    });
    close = open;
  }
  return candles.reverse();
}
