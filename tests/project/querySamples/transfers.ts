import {
  queryAddressBook,
  queryAvailableAddresses,
  queryCompletedWithdrawalTo,
  queryDepositRoute,
  queryExchangeBalances,
  queryPayouts,
  queryPendingProposals,
  queryPendingTransfers,
  queryQueuedPayouts,
  queryUnmatchedDeposits,
  queryUserTransfers,
  queryWithdrawalReviews,
  queryWithdrawalsAfter,
} from '../../../domain/transfers/queries';

export default {
  queryUserTransfers: [
    queryUserTransfers('user1'),
    queryUserTransfers('user1', { symbol: 'BTC' }),
    queryUserTransfers('user1', { direction: 'deposit' }),
    queryUserTransfers('user1', { symbol: 'BTC', direction: 'deposit' }),
  ],
  queryPendingTransfers: [queryPendingTransfers('user1')],
  queryAddressBook: [queryAddressBook('user1')],
  queryWithdrawalsAfter: [queryWithdrawalsAfter('user1', 0)],
  queryCompletedWithdrawalTo: [queryCompletedWithdrawalTo('user1', 'key1')],
  queryWithdrawalReviews: [queryWithdrawalReviews()],
  queryPayouts: [
    queryPayouts('open'),
    queryPayouts('finished'),
    queryPayouts('returns'),
  ],
  queryQueuedPayouts: [queryQueuedPayouts(['BTC', 'ETH'])],
  queryUnmatchedDeposits: [queryUnmatchedDeposits()],
  queryPendingProposals: [queryPendingProposals()],
  queryDepositRoute: [
    queryDepositRoute({ network: 'bitcoin', address: 'address1' }),
    queryDepositRoute({ network: 'xrpl', address: 'address1', memo: '1' }),
  ],
  queryAvailableAddresses: [queryAvailableAddresses('bitcoin')],
  queryExchangeBalances: [queryExchangeBalances()],
};
