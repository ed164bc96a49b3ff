import type { QueryFilter, QuerySpec } from '../core/query';
import { DAY_MS } from '../time/duration';
import { getKstDayStart, type CalendarDate } from '../time/kst';
import { QUEUE_DEFINITIONS } from './matching/queues';
import type { PriceLevel, QueueName } from './types';

/** Newest first. The open-order limit bounds the result. */
export function queryOpenOrders(userId: string): QuerySpec<'orders'> {
  return {
    collection: 'orders',
    filters: [
      ['userId', '==', userId],
      ['isOpen', '==', true],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

/** The dates are KST days of placement, both inclusive. */
export interface OrderHistoryFilter {
  marketId?: string;
  fromDate?: CalendarDate;
  toDate?: CalendarDate;
}

/** Finished orders, newest first. The caller pages it. */
export function queryOrderHistory(
  userId: string,
  { marketId, fromDate, toDate }: OrderHistoryFilter = {},
): QuerySpec<'orders'> {
  const filters: QueryFilter<'orders'>[] = [
    ['userId', '==', userId],
    ['isOpen', '==', false],
  ];
  if (marketId) {
    filters.push(['marketId', '==', marketId]);
  }
  if (fromDate) {
    filters.push(['createdAt', '>=', getKstDayStart(fromDate)]);
  }
  if (toDate) {
    filters.push(['createdAt', '<', getKstDayStart(toDate) + DAY_MS]);
  }
  return { collection: 'orders', filters, orderBy: [['createdAt', 'desc']] };
}

/** Oldest first. The caller pages it. */
export function queryOrderFills(
  userId: string,
  orderId: string,
): QuerySpec<'fills'> {
  return {
    collection: 'fills',
    filters: [
      ['userId', '==', userId],
      ['orderId', '==', orderId],
    ],
    orderBy: [['sequence', 'asc']],
  };
}

/** Newest first; both dates are inclusive. */
export function queryTradingDays(
  userId: string,
  fromDate: CalendarDate,
  toDate: CalendarDate,
): QuerySpec<'tradingDays'> {
  return {
    collection: 'tradingDays',
    filters: [
      ['userId', '==', userId],
      ['date', '>=', fromDate],
      ['date', '<=', toDate],
    ],
    orderBy: [['date', 'desc']],
  };
}

/** Its `cumulativeRealisedPnlKrw` is the user's all-time total. */
export function queryLatestTradingDay(
  userId: string,
): QuerySpec<'tradingDays'> {
  return {
    collection: 'tradingDays',
    filters: [['userId', '==', userId]],
    orderBy: [['date', 'desc']],
    limit: 1,
  };
}

/** Starting at `head` skips the index entries of recently removed orders. */
export function queryQueuedOrders(
  marketId: string,
  queueName: QueueName,
  head: string,
): QuerySpec<'orders'> {
  const { priorityField, side } = QUEUE_DEFINITIONS[queueName];
  const filters: QueryFilter<'orders'>[] = [['marketId', '==', marketId]];
  if (side) {
    filters.push(['side', '==', side]);
  }
  filters.push([priorityField, '>=', head]);
  return { collection: 'orders', filters, orderBy: [[priorityField, 'asc']] };
}

/** The levels that follow the given one, best first. */
export function queryDeeperLevels(
  {
    marketId,
    side,
    priceKey,
  }: Pick<PriceLevel, 'marketId' | 'side' | 'priceKey'>,
  limit: number,
): QuerySpec<'priceLevels'> {
  return {
    collection: 'priceLevels',
    filters: [
      ['marketId', '==', marketId],
      ['side', '==', side],
      ['priceKey', '>', priceKey],
    ],
    orderBy: [['priceKey', 'asc']],
    limit,
  };
}

export function queryMatchingStates(): QuerySpec<'matchingStates'> {
  return { collection: 'matchingStates' };
}
