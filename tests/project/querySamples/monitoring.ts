import {
  queryAlerts,
  queryBalancesAfter,
  queryBalancesChangedSince,
  queryEntriesAfter,
  queryWithdrawalPauses,
} from '../../../domain/monitoring/queries';

export default {
  queryAlerts: [queryAlerts('open')],
  queryBalancesChangedSince: [queryBalancesChangedSince(0)],
  queryBalancesAfter: [queryBalancesAfter('user1_BTC', 200)],
  queryEntriesAfter: [queryEntriesAfter('user1_BTC', 0)],
  queryWithdrawalPauses: [queryWithdrawalPauses()],
};
