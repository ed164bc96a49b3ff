import type { DecimalString } from '../money/decimal';
import type { EpochMs } from '../time/duration';

export type CandleInterval = '1m' | '15m' | '1h' | '1d' | '1w';

/** The trades of one period. A period without trades has no candle. */
export interface Candle {
  openTime: EpochMs;
  open: DecimalString;
  high: DecimalString;
  low: DecimalString;
  close: DecimalString;
  /** In the base asset. */
  volume: DecimalString;
  /** In won. */
  turnover: DecimalString;
}

/** Consecutive candles of one market and interval, stored as one document. */
export interface CandlePage {
  id: string;
  marketId: string;
  interval: CandleInterval;
  /** The `openTime` of the first candle. */
  startTime: EpochMs;
  /** The `openTime` of the last minute that `candles` include. */
  lastMinuteTime: EpochMs;
  /** Oldest first. */
  candles: Candle[];
}

/** `id` is the market id. A market that has never traded has no ticker. */
export interface Ticker {
  id: string;
  last: DecimalString;
  change24h: DecimalString;
  change24hPct: DecimalString;
  /** In the base asset. */
  volume24h: DecimalString;
  /** In won. */
  turnover24h: DecimalString;
  /** High and low are absent when the last 24 hours had no trade. */
  high24h?: DecimalString;
  low24h?: DecimalString;
  /** Prices across the last 24 hours, oldest first. */
  sparkline: DecimalString[];
  /** The trades in the minute of `ts`, which no candle page includes yet. */
  minuteCandle?: Candle;
  /** The last update. The 24-hour window ends with this minute. */
  ts: EpochMs;
}

/** A trade as everyone sees it: it names no user and no order. */
export interface PublicTrade {
  /** Increases by 1 with each trade of a market. */
  sequence: number;
  price: DecimalString;
  qty: DecimalString;
  takerSide: 'buy' | 'sell';
  ts: EpochMs;
}
