import type { QuerySpec } from '../core/query';
import type { EpochMs } from '../time/duration';
import type { Alert } from './types';

export function queryAlerts(state: Alert['state']): QuerySpec<'alerts'> {
  return {
    collection: 'alerts',
    filters: [['state', '==', state]],
    orderBy: [['raisedAt', 'desc']],
  };
}

export function queryBalancesChangedSince(
  time: EpochMs,
): QuerySpec<'balances'> {
  return {
    collection: 'balances',
    filters: [['updatedAt', '>=', time]],
    orderBy: [['updatedAt', 'asc']],
  };
}

/** In document id order. */
export function queryBalancesAfter(
  balanceId: string | undefined,
  limit: number,
): QuerySpec<'balances'> {
  return {
    collection: 'balances',
    startAfter: balanceId === undefined ? undefined : { id: balanceId },
    limit,
  };
}

export function queryEntriesAfter(
  balanceId: string,
  sequence: number,
): QuerySpec<'ledgerEntries'> {
  return {
    collection: 'ledgerEntries',
    filters: [
      ['balanceIds', 'array-contains', balanceId],
      ['sequence', '>', sequence],
    ],
    orderBy: [['sequence', 'asc']],
  };
}

export function queryWithdrawalPauses(): QuerySpec<'withdrawalPauses'> {
  return { collection: 'withdrawalPauses' };
}
