import type { QuerySpec } from '../core/query';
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

/**
 * The entries that changed the total of any of the balances, newest first.
 * Takes at most `MAX_IN_FILTER_VALUES` ids.
 */
export function queryChangesOfBalances(
  balanceIds: string[],
  { start, end }: SequenceRange,
  limit: number,
): QuerySpec<'ledgerEntries'> {
  return {
    collection: 'ledgerEntries',
    filters: [
      ['changedTotalBalanceIds', 'array-contains-any', balanceIds],
      ['sequence', '>=', start],
      ['sequence', '<', end],
    ],
    orderBy: [['sequence', 'desc']],
    limit,
  };
}

export function queryBalanceChanges(
  balanceId: string,
  range: SequenceRange,
  limit: number,
): QuerySpec<'ledgerEntries'> {
  return queryChangesOfBalances([balanceId], range, limit);
}
