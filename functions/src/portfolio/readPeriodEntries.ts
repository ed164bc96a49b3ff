import { MAX_IN_FILTER_VALUES } from '../../../domain/core/query';
import { RefusalError } from '../../../domain/core/RefusalError';
import { splitIntoChunks } from '../../../domain/core/splitIntoChunks';
import type { Balance, LedgerEntry } from '../../../domain/ledger/types';
import {
  queryChangesOfBalances,
  type SequenceRange,
} from '../../../domain/portfolio/queries';
import { readQuery, type ReadScope } from '../core/firestore';
import { indexById } from './indexById';

/** The entries that changed the total of any of `balances`, oldest first. */
export async function readPeriodEntries(
  scope: ReadScope,
  balances: readonly Balance[],
  range: SequenceRange,
  maxEntryCount: number,
): Promise<LedgerEntry[]> {
  const balanceIds = balances
    .filter(balance => balance.sequence >= range.start)
    .map(balance => balance.id);
  const results = await Promise.all(
    splitIntoChunks(balanceIds, MAX_IN_FILTER_VALUES).map(ids =>
      readQuery(scope, queryChangesOfBalances(ids, range, maxEntryCount + 1)),
    ),
  );
  // A trade changes two balances, so two queries can return it.
  const entries = [...indexById(results.flat()).values()];
  if (entries.length > maxEntryCount) {
    throw new RefusalError('statement_too_large', { limit: maxEntryCount });
  }
  return entries.sort((a, b) => a.sequence - b.sequence);
}
