import type { QuerySpec } from '../core/query';

export function queryUserBalances(userId: string): QuerySpec<'balances'> {
  return { collection: 'balances', filters: [['userId', '==', userId]] };
}
