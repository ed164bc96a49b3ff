import type { Ticker } from '../../../domain/marketData/types';
import type { Asset, FeePlan, Market } from '../../../domain/reference/types';
import type { EpochMs } from '../../../domain/time/duration';

/** Only `live` allows order entry. `connecting` shows saved prices. */
export type FeedState = 'connecting' | 'live' | 'stale';

/** Each record is keyed by document id. */
export interface MarketDataState {
  assets: Record<string, Asset>;
  markets: Record<string, Market>;
  feePlans: Record<string, FeePlan>;
  tickers: Record<string, Ticker>;
  feedState: FeedState;
  /** When the server last confirmed the prices, by the device's clock. */
  lastUpdateAt?: EpochMs;
}
