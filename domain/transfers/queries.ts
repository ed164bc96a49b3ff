import type { QueryFilter, QuerySpec } from '../core/query';
import { EXCHANGE_ACCOUNT_PREFIX } from '../ledger/accounts';
import type { Network } from '../reference/types';
import type { EpochMs } from '../time/duration';
import type { DepositRoute } from './custodyTypes';
import { MAX_ADDRESS_BOOK_ENTRIES } from './schemas';
import { PENDING_TRANSFER_STATES } from './transferState';
import type { TransferDirection } from './types';

interface TransferFilter {
  symbol?: string;
  direction?: TransferDirection;
}

/** Newest first. The caller adds `limit` and `startAfter`. */
export function queryUserTransfers(
  userId: string,
  { symbol, direction }: TransferFilter = {},
): QuerySpec<'transfers'> {
  const filters: QueryFilter<'transfers'>[] = [['userId', '==', userId]];
  if (symbol) {
    filters.push(['symbol', '==', symbol]);
  }
  if (direction) {
    filters.push(['direction', '==', direction]);
  }
  return { collection: 'transfers', filters, orderBy: [['createdAt', 'desc']] };
}

/** Unconfirmed deposits and unsent withdrawals of every asset, newest first. */
export function queryPendingTransfers(userId: string): QuerySpec<'transfers'> {
  return {
    collection: 'transfers',
    filters: [
      ['userId', '==', userId],
      ['state', 'in', PENDING_TRANSFER_STATES],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

export function queryAddressBook(userId: string): QuerySpec<'addressBook'> {
  return {
    collection: 'addressBook',
    filters: [['userId', '==', userId]],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_ADDRESS_BOOK_ENTRIES,
  };
}

/** Each MFA code is accepted once, so a day has at most 2,880 of these. */
export function queryWithdrawalsAfter(
  userId: string,
  time: EpochMs,
): QuerySpec<'transfers'> {
  const { filters = [], ...spec } = queryUserTransfers(userId, {
    direction: 'withdrawal',
  });
  return { ...spec, filters: [...filters, ['createdAt', '>', time]] };
}

export function queryCompletedWithdrawalTo(
  userId: string,
  destinationKey: string,
): QuerySpec<'transfers'> {
  return {
    collection: 'transfers',
    filters: [
      ['userId', '==', userId],
      ['destinationKey', '==', destinationKey],
      ['state', '==', 'completed'],
    ],
    limit: 1,
  };
}

export function queryWithdrawalReviews(): QuerySpec<'transfers'> {
  return {
    collection: 'transfers',
    filters: [['state', '==', 'under_review']],
    orderBy: [['createdAt', 'asc']],
  };
}

/** The open queue is oldest first; the other two views are newest first. */
export function queryPayouts(
  view: 'open' | 'finished' | 'returns',
): QuerySpec<'payouts'> {
  const filterByView: Record<typeof view, QueryFilter<'payouts'>> = {
    open: ['state', 'in', ['queued', 'claimed']],
    finished: ['state', 'in', ['sent', 'failed']],
    returns: ['kind', '==', 'deposit_return'],
  };
  return {
    collection: 'payouts',
    filters: [filterByView[view]],
    orderBy: [['createdAt', view === 'open' ? 'asc' : 'desc']],
  };
}

export function queryQueuedPayouts(symbols: string[]): QuerySpec<'payouts'> {
  return {
    collection: 'payouts',
    filters: [
      ['state', '==', 'queued'],
      ['symbol', 'in', symbols],
    ],
    orderBy: [['createdAt', 'asc']],
    limit: 100,
  };
}

export function queryUnmatchedDeposits(): QuerySpec<'unmatchedDeposits'> {
  return {
    collection: 'unmatchedDeposits',
    filters: [['state', '==', 'open']],
    orderBy: [['createdAt', 'asc']],
  };
}

export function queryPendingProposals(): QuerySpec<'depositProposals'> {
  return {
    collection: 'depositProposals',
    filters: [['state', '==', 'pending']],
    orderBy: [['createdAt', 'asc']],
  };
}

export function queryDepositRoute({
  network,
  address,
  memo,
}: Pick<
  DepositRoute,
  'network' | 'address' | 'memo'
>): QuerySpec<'depositRoutes'> {
  const filters: QueryFilter<'depositRoutes'>[] = [
    ['network', '==', network],
    ['address', '==', address],
  ];
  if (memo !== undefined) {
    filters.push(['memo', '==', memo]);
  }
  return { collection: 'depositRoutes', filters, limit: 1 };
}

export function queryAvailableAddresses(
  network: Network,
  limit?: number,
): QuerySpec<'addressPool'> {
  return {
    collection: 'addressPool',
    filters: [
      ['network', '==', network],
      ['isAvailable', '==', true],
    ],
    limit,
  };
}

/** The balances of the custody, fee and dust accounts. */
export function queryExchangeBalances(): QuerySpec<'balances'> {
  return {
    collection: 'balances',
    filters: [
      ['userId', '>=', EXCHANGE_ACCOUNT_PREFIX],
      ['userId', '<', `${EXCHANGE_ACCOUNT_PREFIX}~`],
    ],
    orderBy: [['userId', 'asc']],
  };
}
