import type { PublicTrade } from '../marketData/types';
import type { DecimalString } from '../money/decimal';
import type { FeeRates } from '../reference/types';
import type { EpochMs } from '../time/duration';
import type { CalendarDate } from '../time/kst';

export type Side = 'buy' | 'sell';

export type Liquidity = 'maker' | 'taker';

export const ORDER_TYPES = [
  'limit',
  'market',
  'stop_limit',
  'oco',
  'post_only',
  'ioc',
  'fok',
] as const;

export type OrderType = (typeof ORDER_TYPES)[number];

export type OrderState =
  'open' | 'partially_filled' | 'filled' | 'cancelled' | 'rejected';

/** In the order in which they are checked. Each one is an error code. */
export const REJECT_REASONS = [
  'market_halted',
  'price_off_tick',
  'qty_too_precise',
  'order_below_minimum',
  'order_above_maximum',
  'open_order_limit',
  'insufficient_funds',
  'stop_already_crossed',
  'oco_prices_inverted',
  'post_only_would_fill',
  'fok_not_fillable',
] as const;

export type RejectReason = (typeof REJECT_REASONS)[number];

/** `no_liquidity`: a market or IOC order found no more within its price. */
export type CancelReason =
  'user' | 'amended' | 'self_trade' | 'fill_limit' | 'no_liquidity';

/** What a trader enters in the ticket. */
export interface OrderTerms {
  marketId: string;
  side: Side;
  orderType: OrderType;
  /** The limit: a market order's protection price, an OCO's take-profit. */
  price: DecimalString;
  /** Absent only when `total` is present. */
  qty?: DecimalString;
  /** Market orders only: the whole won to trade, before the fee. */
  total?: DecimalString;
  /** Stop-limit and OCO orders only. */
  stopPrice?: DecimalString;
  /** OCO orders only: replaces `price` when the stop triggers. */
  stopLimitPrice?: DecimalString;
}

/** Sort keys. Each is present only while the order waits in that queue. */
export interface OrderPriorities {
  bookPriority?: string;
  stopPriority?: string;
  activationPriority?: string;
}

export interface Order extends OrderTerms, FeeRates, OrderPriorities {
  id: string;
  userId: string;
  requestHash: string;
  feePlanId: string;
  /** For an order by `total`: `filledQty` plus what the rest trades at `price`. */
  qty: DecimalString;
  state: OrderState;
  /** True in the states `open` and `partially_filled`. */
  isOpen: boolean;
  rejectReason?: RejectReason;
  cancelReason?: CancelReason;
  filledQty: DecimalString;
  /** The next three are unrounded sums over the order's fills, in won. */
  exactValue: DecimalString;
  exactFee: DecimalString;
  exactRebate: DecimalString;
  feePaid: DecimalString;
  avgFillPrice?: DecimalString;
  liquidity?: Liquidity | 'mixed';
  /** The sum over a sell's fills. */
  realisedPnlKrw?: DecimalString;
  /** The lock at placement: won for a buy, coins for a sell. */
  reservedAmount: DecimalString;
  lockedAmount: DecimalString;
  /** When a trade crossed `stopPrice`. */
  triggeredAt?: EpochMs;
  /** An OCO order's `price` at placement. */
  takeProfitPrice?: DecimalString;
  /** The order that this one amends. */
  replacesOrderId?: string;
  /** Increases with each order of a market: its time priority. */
  sequence: number;
  createdAt: EpochMs;
  updatedAt: EpochMs;
}

/** One order's side of a trade. */
export interface Fill {
  id: string;
  orderId: string;
  userId: string;
  marketId: string;
  side: Side;
  price: DecimalString;
  qty: DecimalString;
  liquidity: Liquidity;
  /** Whole won, as are `rebate` and `settledKrw`. */
  fee: DecimalString;
  rebate: DecimalString;
  /** Paid by a buyer or received by a seller: after `fee`, before `rebate`. */
  settledKrw: DecimalString;
  /** Unrounded. Present on a sell of coins that have an average cost. */
  realisedPnlKrw?: DecimalString;
  /** The `sequence` of the public trade. */
  sequence: number;
  ts: EpochMs;
}

export interface BookLevel {
  price: DecimalString;
  qty: DecimalString;
}

/** `id` is the market id. Each side holds its best levels, best first. */
export interface OrderBook {
  id: string;
  bids: BookLevel[];
  asks: BookLevel[];
  ts: EpochMs;
}

/** Stored for each level past the published ones, to refill them. */
export interface PriceLevel extends BookLevel {
  id: string;
  marketId: string;
  side: Side;
  /** Ascends from the best price. */
  priceKey: string;
}

/** `id` is the market id. */
export interface RecentTrades {
  id: string;
  /** Newest first. */
  trades: PublicTrade[];
}

/** One user's fills on one KST day. A day without fills has no document. */
export interface TradingDay {
  id: string;
  userId: string;
  date: CalendarDate;
  /** Unrounded sums of price × qty. */
  makerValueKrw: DecimalString;
  takerValueKrw: DecimalString;
  feeKrw: DecimalString;
  rebateKrw: DecimalString;
  /** Unrounded, by coin symbol. */
  realisedPnlKrw: Record<string, DecimalString>;
  /** As `realisedPnlKrw`, from the user's first day up to and including this. */
  cumulativeRealisedPnlKrw: Record<string, DecimalString>;
}

/** What the order transaction needs of one user. `id` is the user id. */
export interface TraderState {
  id: string;
  /** By market id. */
  openOrderCounts: Record<string, number>;
  latestDay?: TradingDay;
}

/** `activations` holds triggered stop orders that have not been matched yet. */
export type QueueName =
  'bids' | 'asks' | 'buyStops' | 'sellStops' | 'activations';

type QueuePriorities = Partial<Record<QueueName, string>>;

/** What matching carries from one transaction to the next, by market id. */
export interface MatchingState {
  id: string;
  orderSequence: number;
  tradeSequence: number;
  /** No order of a queue sorts before its head. An empty queue has none. */
  queueHeads: QueuePriorities;
  /** Trade prices whose stop orders have not all been activated yet. */
  triggerRange?: { low: DecimalString; high: DecimalString };
}
