import { Decimal } from '../money/decimal';
import type { Leaderboard, LeagueEntry } from './types';

export const LEADERBOARD_SIZE = 100;

/** More decimals would let a reader work out the amounts behind a return. */
const PUBLIC_RETURN_DECIMALS = 2;

function compareEntries(a: LeagueEntry, b: LeagueEntry): number {
  return (
    new Decimal(b.returnPct).comparedTo(a.returnPct) ||
    a.joinedAt - b.joinedAt ||
    a.id.localeCompare(b.id)
  );
}

/** Returns the entries in rank order, then the disqualified with no rank. */
export function rankEntries(entries: readonly LeagueEntry[]): LeagueEntry[] {
  const isDisqualified = (entry: LeagueEntry) =>
    entry.reviewState === 'disqualified';
  const rankedEntries = entries
    .filter(entry => !isDisqualified(entry))
    .sort(compareEntries)
    .map((entry, index) => ({ ...entry, rank: index + 1 }));
  const unrankedEntries = entries
    .filter(isDisqualified)
    .map(entry => ({ ...entry, rank: undefined }));
  return [...rankedEntries, ...unrankedEntries];
}

/** `entries` is the result of `rankEntries`. */
export function createLeaderboard(
  seasonId: string,
  entries: readonly LeagueEntry[],
): Leaderboard {
  const rankedEntries = entries.filter(entry => entry.rank !== undefined);
  const rows = rankedEntries.slice(0, LEADERBOARD_SIZE).map((entry, index) => ({
    rank: index + 1,
    displayAlias: entry.displayAlias,
    returnPct: new Decimal(entry.returnPct)
      .toDecimalPlaces(PUBLIC_RETURN_DECIMALS)
      .toFixed(),
    isToppedUp: entry.isToppedUp,
  }));
  return { id: seasonId, rows, rankedCount: rankedEntries.length };
}
