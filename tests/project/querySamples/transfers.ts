import {
  queryAddressBook,
  queryPendingTransfers,
  queryUserTransfers,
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
};
