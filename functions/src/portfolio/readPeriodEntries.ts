import { RefusalError } from '../../../domain/core/RefusalError';
import type { LedgerEntry } from '../../../domain/ledger/types';
import {
  queryUserChanges,
  type SequenceRange,
} from '../../../domain/portfolio/queries';
import { readQuery, type ReadScope } from '../core/firestore';

/** The entries that changed any total of the user, oldest first. */
export async function readPeriodEntries(
  scope: ReadScope,
  userId: string,
  range: SequenceRange,
  maxEntryCount: number,
): Promise<LedgerEntry[]> {
  const entries = await readQuery(
    scope,
    queryUserChanges(userId, range, maxEntryCount + 1),
  );
  if (entries.length > maxEntryCount) {
    throw new RefusalError('statement_too_large', { limit: maxEntryCount });
  }
  return entries.reverse();
}
