import type { QueryFilter, QuerySpec } from '../core/query';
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
