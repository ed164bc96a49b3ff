import type { LeagueEntry } from '../../../domain/league/types';

/** Bounds one read of balances, and one transaction of writes. */
const ENTRY_PAGE_SIZE = 250;

export function splitIntoPages(entries: readonly LeagueEntry[]) {
  const pages: LeagueEntry[][] = [];
  for (let index = 0; index < entries.length; index += ENTRY_PAGE_SIZE) {
    pages.push(entries.slice(index, index + ENTRY_PAGE_SIZE));
  }
  return pages;
}
