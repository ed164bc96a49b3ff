import type { CollectionName, DocumentOf } from '../contract';
import type { QuerySpec } from '../core/query';
import type { EpochMs } from '../time/duration';

/** The collections whose documents each belong to one user. */
export type UserCollection = {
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

export function queryExpiredArchive(
  now: EpochMs,
): QuerySpec<'archivedRecords'> {
  return {
    collection: 'archivedRecords',
    filters: [['retainUntil', '<=', now]],
    orderBy: [['retainUntil', 'asc']],
  };
}
