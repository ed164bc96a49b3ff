import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import {
  orderCommandsRequestSchema,
  type OrderCommandsResponse,
} from './commands';
import {
  REJECT_REASONS,
  type Fill,
  type MatchingState,
  type Order,
  type OrderBook,
  type PriceLevel,
  type RecentTrades,
  type TraderState,
  type TradingDay,
} from './types';

export const tradingContract = {
  collections: {
    orders: defineCollection<Order>('owner'),
    fills: defineCollection<Fill>('owner'),
    tradingDays: defineCollection<TradingDay>('owner'),
    orderbook: defineCollection<OrderBook>('public'),
    recentTrades: defineCollection<RecentTrades>('public'),
    priceLevels: defineCollection<PriceLevel>('server'),
    matchingStates: defineCollection<MatchingState>('server'),
    traderStates: defineCollection<TraderState>('server'),
  },
  callables: {
    // A frozen account can cancel. A call that places or amends an order
    // needs `verified` access, which the handler checks.
    executeOrderCommands: defineCallable(
      'session',
      orderCommandsRequestSchema,
    ).returns<OrderCommandsResponse>(),
  },
  errorCodes: [
    ...REJECT_REASONS,
    'order_not_open',
    'too_many_commands',
    'order_rate_limit',
  ],
  staffErrorCodes: [],
} as const satisfies AreaContract;
