import type { QueryFilter, QuerySpec } from '../core/query';
import type { CalendarDate } from '../time/kst';

/** A query, because a client cannot `get` an owner document that is missing. */
export function queryPortfolioHistory(
  userId: string,
): QuerySpec<'portfolioHistories'> {
  return {
    collection: 'portfolioHistories',
    filters: [['userId', '==', userId]],
    limit: 1,
  };
}

/** Only a verified user can hold a balance. The caller pages it. */
export function queryVerifiedUsers(): QuerySpec<'users'> {
  return { collection: 'users', filters: [['kycState', '==', 'approved']] };
}

export function queryLastTradingDayBefore(
  userId: string,
  date: CalendarDate,
): QuerySpec<'tradingDays'> {
  return {
    collection: 'tradingDays',
    filters: [
      ['userId', '==', userId],
      ['date', '<', date],
    ],
    orderBy: [['date', 'desc']],
    limit: 1,
  };
}

/** `start` is inclusive and `end` is exclusive. */
export interface SequenceRange {
  start: number;
  end: number;
}

function queryEntriesInRange(
  ownerFilter: QueryFilter<'ledgerEntries'>,
  { start, end }: SequenceRange,
  limit: number,
): QuerySpec<'ledgerEntries'> {
  return {
    collection: 'ledgerEntries',
    filters: [ownerFilter, ['sequence', '>=', start], ['sequence', '<', end]],
    orderBy: [['sequence', 'desc']],
    limit,
  };
}

/** The entries that changed a balance's total, newest first. */
export function queryBalanceChanges(
  balanceId: string,
  range: SequenceRange,
  limit: number,
): QuerySpec<'ledgerEntries'> {
  return queryEntriesInRange(
    ['changedTotalBalanceIds', 'array-contains', balanceId],
    range,
    limit,
  );
}

/** The entries that changed any total of a user, newest first. */
export function queryUserChanges(
  userId: string,
  range: SequenceRange,
  limit: number,
): QuerySpec<'ledgerEntries'> {
  return queryEntriesInRange(
    ['changedTotalUserIds', 'array-contains', userId],
    range,
    limit,
  );
}
