import type { DecimalString } from '../money/decimal';
import type { EpochMs } from '../time/duration';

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
