import type { EntryRequest } from '../../ledger/Ledger';
import type { Balance } from '../../ledger/types';
import type { PublicTrade } from '../../marketData/types';
import type { DecimalString } from '../../money/decimal';
import type { FeePlan, Market } from '../../reference/types';
import type { EpochMs } from '../../time/duration';
import type { CommandResult, ParsedOrderCommand } from '../commands';
import type {
  Fill,
  MatchingState,
  Order,
  QueueName,
  TraderState,
} from '../types';
import type { QueuePrefix } from './OrderQueue';

type CommandOf<Type> = Extract<ParsedOrderCommand, { type: Type }> & {
  userId: string;
};

export type CancelCommand = CommandOf<'cancel'>;

/** A command that creates an order. */
export type PlacementCommand = CommandOf<'place' | 'amend'> & {
  /** Derived from the user and the idempotency key. */
  newOrderId: string;
  requestHash: string;
  feePlanId: string;
};

/** A parsed command, with what the server knows of its caller. */
export type UserCommand = CancelCommand | PlacementCommand;

/** What one transaction has read of a market, for one batch of commands. */
export interface MarketSnapshot {
  now: EpochMs;
  market: Market;
  state: MatchingState;
  lastPrice?: DecimalString;
  feePlans: FeePlan[];
  /** The stored orders that the commands name. */
  orders: Order[];
  /** The stored balances that the commands may lock. */
  balances: Balance[];
  /** The stored states of the users who place an order. */
  traderStates: TraderState[];
  queuePrefixes: Partial<Record<QueueName, QueuePrefix>>;
}

/** A movement of funds. Settlement posts the events in order. */
export type TradingEvent =
  | { type: 'lock_change'; entry: EntryRequest }
  | { type: 'trade'; entry: EntryRequest; trade: PublicTrade; fills: Fill[] };

export interface OrderChange {
  /** Absent for a new order. */
  before?: Order;
  after: Order;
}

export interface MatchingResult {
  /**
   * One for each command that ran: a full batch leaves the last ones unrun.
   * Settlement replaces each order with its state at the end of the batch.
   */
  results: CommandResult[];
  events: TradingEvent[];
  orderChanges: OrderChange[];
  state: MatchingState;
}
