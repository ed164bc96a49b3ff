import {
  queryBalancesOfUsers,
  queryUserBalances,
} from '../../../domain/ledger/queries';

export default {
  queryBalancesOfUsers: [queryBalancesOfUsers(['user1'])],
  queryUserBalances: [queryUserBalances('user1')],
};
