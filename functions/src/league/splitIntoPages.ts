import { splitIntoChunks } from '../../../domain/core/splitIntoChunks';
import type { LeagueEntry } from '../../../domain/league/types';

/** Bounds one read of balances, and one transaction of writes. */
const ENTRY_PAGE_SIZE = 250;

export function splitIntoPages(entries: readonly LeagueEntry[]) {
  return splitIntoChunks(entries, ENTRY_PAGE_SIZE);
}
