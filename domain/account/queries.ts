import type { CollectionName, DocumentOf } from '../contract';
import type { QuerySpec } from '../core/query';
import type { EpochMs } from '../time/duration';
import type { TransferState } from '../transfers/types';

/** The collections whose documents name their user in `userId`. */
export type UserCollection =
  | 'payouts'
  | {
      [Name in CollectionName]: DocumentOf<Name> extends { userId: string }
        ? Name
        : never;
    }[Exclude<CollectionName, 'balances'>];

export function queryUserRecords(
  collection: UserCollection,
  userId: string,
): QuerySpec<UserCollection> {
  return { collection, filters: [['userId', '==', userId]] };
}

/**
 * Takes at most `MAX_IN_FILTER_VALUES` ids. The sort order lets it share the
 * index of `queryOpenOrders`.
 */
export function queryOpenOrdersOfUsers(userIds: string[]): QuerySpec<'orders'> {
  return {
    collection: 'orders',
    filters: [
      ['userId', 'in', userIds],
      ['isOpen', '==', true],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

/**
 * Takes one state, because `MAX_IN_FILTER_VALUES` limits the product of the
 * lengths of a query's `in` filters.
 */
export function queryTransfersOfUsers(
  userIds: string[],
  state: TransferState,
): QuerySpec<'transfers'> {
  return {
    collection: 'transfers',
    filters: [
      ['userId', 'in', userIds],
      ['state', '==', state],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

export function queryExpiredArchive(
  now: EpochMs,
): QuerySpec<'archivedRecords'> {
  return {
    collection: 'archivedRecords',
    filters: [['retainUntil', '<=', now]],
    orderBy: [['retainUntil', 'asc']],
  };
}
