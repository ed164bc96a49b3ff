import type { DecimalString } from '../money/decimal';
import type { EpochMs } from '../time/duration';

/** An alert fires on a trade at its price or beyond it in this direction. */
export type PriceAlertDirection = 'above' | 'below';

export interface PriceAlert {
  id: string;
  userId: string;
  marketId: string;
  direction: PriceAlertDirection;
  price: DecimalString;
  /** Orders queries only; `price` decides whether the alert fires. */
  priceSortKey: number;
  state: 'active' | 'fired';
  /** The market's `crossingCount` at creation. Only later crossings fire it. */
  crossingCount: number;
  requestHash: string;
  createdAt: EpochMs;
  firedAt?: EpochMs;
}

export type AlertCondition = Pick<PriceAlert, 'direction' | 'price'>;

/**
 * No active alert of the market `id` fires strictly between `below` and
 * `above`, so the order transaction reads this document and no alert.
 */
export interface PriceAlertThresholds {
  id: string;
  above?: DecimalString;
  below?: DecimalString;
  crossingCount: number;
}

export interface PriceRange {
  high: DecimalString;
  low: DecimalString;
}

/** A batch of trades that reached a threshold; deleted once its alerts fire. */
export interface PriceCrossing extends PriceRange {
  id: string;
  marketId: string;
  /** The market's `crossingCount`, this crossing included. */
  sequence: number;
  createdAt: EpochMs;
}
