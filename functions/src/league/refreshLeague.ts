import { queryDueSeasons } from '../../../domain/league/queries';
import { createLeaderboard, rankEntries } from '../../../domain/league/ranking';
import { getNextRefreshTime } from '../../../domain/league/seasons';
import type { LeagueEntry } from '../../../domain/league/types';
import type { ServerDependencies } from '../core/dependencies';
import { readQuery } from '../core/firestore';
import { setDocument, type TransactionScope } from '../core/transaction';
import { addNotification } from '../notifications/addNotification';
import { readValuedEntries } from './readValuedEntries';
import {
  acquireLease,
  writeUnderLease,
  type RefreshLease,
} from './refreshLease';
import { splitIntoPages } from './splitIntoPages';

async function refreshSeason(
  dependencies: ServerDependencies,
  lease: RefreshLease,
): Promise<void> {
  const { season, startedAt } = lease;
  const isFinal = startedAt >= season.endsAt;
  const endsSeason = isFinal && season.state !== 'ended';

  const valuedEntries = await readValuedEntries(dependencies, lease);
  const previousRanks = new Map(
    valuedEntries.map(({ id, rank }) => [id, rank]),
  );
  const entries = rankEntries(valuedEntries);
  const leaderboard = createLeaderboard(season.id, entries);

  /** A user hears of their first rank, their final one, and its correction. */
  function isNotificationDue({ id, rank, displayAlias }: LeagueEntry) {
    const previousRank = previousRanks.get(id);
    const isCorrected = isFinal && rank !== previousRank;
    const isAccountOpen = displayAlias !== undefined;
    return (
      isAccountOpen && (previousRank === undefined || endsSeason || isCorrected)
    );
  }

  function writeEntry(scope: TransactionScope, entry: LeagueEntry) {
    setDocument(scope, 'leagueEntries', entry);
    if (entry.rank !== undefined && isNotificationDue(entry)) {
      addNotification(scope, entry.userId, {
        type: 'league_rank',
        seasonId: season.id,
        seasonNumber: season.number,
        rank: entry.rank,
        rankedCount: leaderboard.rankedCount,
        isFinal,
      });
    }
  }

  for (const page of splitIntoPages(entries)) {
    const isWritten = await writeUnderLease(dependencies, lease, scope =>
      page.forEach(entry => writeEntry(scope, entry)),
    );
    if (!isWritten) {
      return;
    }
  }

  await writeUnderLease(dependencies, lease, (scope, currentSeason) => {
    setDocument(scope, 'leaderboards', leaderboard);
    setDocument(scope, 'leagueSeasons', {
      ...currentSeason,
      state: isFinal ? 'ended' : 'active',
      nextRefreshAt: isFinal ? undefined : getNextRefreshTime(startedAt),
    });
  });
}

/** Revalues and ranks each season whose `nextRefreshAt` has passed. */
export async function refreshLeague(
  dependencies: ServerDependencies,
): Promise<void> {
  const now = dependencies.clock.now();
  for (const { id } of await readQuery(dependencies, queryDueSeasons(now))) {
    const lease = await acquireLease(dependencies, id);
    if (lease) {
      await refreshSeason(dependencies, lease);
    }
  }
}
