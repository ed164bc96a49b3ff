import {
  queryLatestTradingDay,
  queryOpenOrders,
  queryOrderFills,
  queryOrderHistory,
  queryTradingDays,
} from '../../../domain/trading/queries';

const dateRange = { fromDate: '2027-01-01', toDate: '2027-01-31' };

export default {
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
};
