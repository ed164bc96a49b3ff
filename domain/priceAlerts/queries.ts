import type { QuerySpec } from '../core/query';
import type { EpochMs } from '../time/duration';
import type { PriceAlertDirection, PriceRange } from './types';

export const MAX_ACTIVE_ALERT_COUNT = 100;

const FIRED_ALERT_LIST_SIZE = 20;
const CROSSING_RETRY_BATCH_SIZE = 100;

export function queryActiveAlerts(userId: string): QuerySpec<'priceAlerts'> {
  return {
    collection: 'priceAlerts',
    filters: [
      ['userId', '==', userId],
      ['state', '==', 'active'],
    ],
    limit: MAX_ACTIVE_ALERT_COUNT,
  };
}

/** Sorting by `firedAt` leaves out active alerts, which lack that field. */
export function queryFiredAlerts(userId: string): QuerySpec<'priceAlerts'> {
  return {
    collection: 'priceAlerts',
    filters: [['userId', '==', userId]],
    orderBy: [['firedAt', 'desc']],
    limit: FIRED_ALERT_LIST_SIZE,
  };
}

/** The active alert that a price moving in `direction` reaches first. */
export function queryNearestAlert(
  marketId: string,
  direction: PriceAlertDirection,
): QuerySpec<'priceAlerts'> {
  return {
    collection: 'priceAlerts',
    filters: [
      ['marketId', '==', marketId],
      ['state', '==', 'active'],
      ['direction', '==', direction],
    ],
    orderBy: [['priceSortKey', direction === 'above' ? 'asc' : 'desc']],
    limit: 1,
  };
}

/** The active alerts of `direction` whose price lies within reach of a range. */
export function queryReachedAlerts(
  marketId: string,
  direction: PriceAlertDirection,
  { high, low }: PriceRange,
): QuerySpec<'priceAlerts'> {
  const {
    collection,
    filters = [],
    orderBy,
  } = queryNearestAlert(marketId, direction);
  return {
    collection,
    filters: [
      ...filters,
      direction === 'above'
        ? ['priceSortKey', '<=', Number(high)]
        : ['priceSortKey', '>=', Number(low)],
    ],
    orderBy,
  };
}

export function queryCrossingsBefore(
  time: EpochMs,
): QuerySpec<'priceCrossings'> {
  return {
    collection: 'priceCrossings',
    filters: [['createdAt', '<', time]],
    orderBy: [['createdAt', 'asc']],
    limit: CROSSING_RETRY_BATCH_SIZE,
  };
}
