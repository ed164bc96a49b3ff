import {
  queryBalanceChanges,
  queryChangesOfBalances,
  queryLastTradingDayBefore,
  queryPortfolioHistory,
  queryVerifiedUsers,
} from '../../../domain/portfolio/queries';

export default {
  queryBalanceChanges: [
    queryBalanceChanges('user1_BTC', { start: 0, end: 1000 }, 30),
  ],
  queryChangesOfBalances: [
    queryChangesOfBalances(
      ['user1_BTC', 'user1_KRW'],
      { start: 0, end: 1000 },
      30,
    ),
  ],
  queryLastTradingDayBefore: [queryLastTradingDayBefore('user1', '2027-01-01')],
  queryPortfolioHistory: [queryPortfolioHistory('user1')],
  queryVerifiedUsers: [queryVerifiedUsers()],
};
