import { QUEUE_NAMES } from '../../../domain/trading/matching/queues';
import {
  queryDeeperLevels,
  queryLatestTradingDay,
  queryMatchingStates,
  queryOpenOrders,
  queryOrderFills,
  queryOrderHistory,
  queryQueuedOrders,
  queryTradingDays,
} from '../../../domain/trading/queries';

const dateRange = { fromDate: '2027-01-01', toDate: '2027-01-31' };

export default {
  queryMatchingStates: [queryMatchingStates()],
  queryOpenOrders: [queryOpenOrders('user1')],
  queryOrderHistory: [
    queryOrderHistory('user1'),
    queryOrderHistory('user1', dateRange),
    queryOrderHistory('user1', { marketId: 'btc_krw' }),
    queryOrderHistory('user1', { marketId: 'btc_krw', ...dateRange }),
  ],
  queryOrderFills: [queryOrderFills('user1', 'order1')],
  queryTradingDays: [queryTradingDays('user1', '2027-01-01', '2027-01-31')],
  queryLatestTradingDay: [queryLatestTradingDay('user1')],
  queryQueuedOrders: QUEUE_NAMES.map(name =>
    queryQueuedOrders('btc_krw', name, '0'),
  ),
  queryDeeperLevels: [
    queryDeeperLevels({ marketId: 'btc_krw', side: 'buy', priceKey: '0' }, 1),
  ],
};
