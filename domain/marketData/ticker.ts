import {
  addAmounts,
  Decimal,
  subtractAmounts,
  type DecimalString,
} from '../money/decimal';
import type { EpochMs } from '../time/duration';
import { mergeCandles } from './candles';
import { selectRollingWindow, type CandleHistory } from './rollingWindow';
import type { Candle, Ticker } from './types';

/** Returns a percentage with at most two decimals. */
export function calculateChangePct(
  referencePrice: DecimalString,
  price: DecimalString,
): DecimalString {
  return Decimal.sub(price, referencePrice)
    .div(referencePrice)
    .times(100)
    .toDecimalPlaces(2)
    .toFixed();
}

function calculateChange(referencePrice: DecimalString, last: DecimalString) {
  return {
    last,
    change24h: subtractAmounts(last, referencePrice),
    change24hPct: calculateChangePct(referencePrice, last),
  };
}

/** Computes the 24-hour figures at `now`, before any trade of that minute. */
export function createTicker(
  { id, last }: Pick<Ticker, 'id' | 'last'>,
  history: CandleHistory,
  now: EpochMs,
): Ticker {
  const { candles, referencePrice, hourlyPrices } = selectRollingWindow(
    history,
    last,
    now,
  );
  const total = candles.length > 0 ? candles.reduce(mergeCandles) : undefined;
  return {
    id,
    ...calculateChange(referencePrice, last),
    volume24h: total?.volume ?? '0',
    turnover24h: total?.turnover ?? '0',
    high24h: total?.high,
    low24h: total?.low,
    sparkline: [referencePrice, ...hourlyPrices, last],
    ts: now,
  };
}

/** `tradeCandle` holds new trades, all in the minute of `ticker.ts`. */
export function addTradesToTicker(ticker: Ticker, tradeCandle: Candle): Ticker {
  const { high, low, close, volume, turnover } = tradeCandle;
  const referencePrice = subtractAmounts(ticker.last, ticker.change24h);
  return {
    ...ticker,
    ...calculateChange(referencePrice, close),
    volume24h: addAmounts(ticker.volume24h, volume),
    turnover24h: addAmounts(ticker.turnover24h, turnover),
    high24h: Decimal.max(ticker.high24h ?? high, high).toFixed(),
    low24h: Decimal.min(ticker.low24h ?? low, low).toFixed(),
    sparkline: [...ticker.sparkline.slice(0, -1), close],
    minuteCandle: ticker.minuteCandle
      ? mergeCandles(ticker.minuteCandle, tradeCandle)
      : tradeCandle,
  };
}
