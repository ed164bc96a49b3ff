import type { QuerySpec } from '../core/query';

export function queryUserBalances(userId: string): QuerySpec<'balances'> {
  return { collection: 'balances', filters: [['userId', '==', userId]] };
}

/** Takes at most `MAX_IN_FILTER_VALUES` ids. */
export function queryBalancesOfUsers(userIds: string[]): QuerySpec<'balances'> {
  return { collection: 'balances', filters: [['userId', 'in', userIds]] };
}
