import {
  queryBalanceChanges,
  queryLastTradingDayBefore,
  queryPortfolioHistory,
  queryUserChanges,
  queryVerifiedUsers,
} from '../../../domain/portfolio/queries';

export default {
  queryBalanceChanges: [
    queryBalanceChanges('user1_BTC', { start: 0, end: 1000 }, 30),
  ],
  queryLastTradingDayBefore: [queryLastTradingDayBefore('user1', '2027-01-01')],
  queryPortfolioHistory: [queryPortfolioHistory('user1')],
  queryUserChanges: [queryUserChanges('user1', { start: 0, end: 1000 }, 30)],
  queryVerifiedUsers: [queryVerifiedUsers()],
};
