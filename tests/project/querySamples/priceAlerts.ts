import {
  queryActiveAlerts,
  queryCrossingsBefore,
  queryFiredAlerts,
  queryNearestAlert,
  queryReachedAlerts,
} from '../../../domain/priceAlerts/queries';

const range = { high: '2', low: '1' };

export default {
  queryActiveAlerts: [queryActiveAlerts('user1')],
  queryCrossingsBefore: [queryCrossingsBefore(0)],
  queryFiredAlerts: [queryFiredAlerts('user1')],
  queryNearestAlert: [
    queryNearestAlert('btc_krw', 'above'),
    queryNearestAlert('btc_krw', 'below'),
  ],
  queryReachedAlerts: [
    queryReachedAlerts('btc_krw', 'above', range),
    queryReachedAlerts('btc_krw', 'below', range),
  ],
};
