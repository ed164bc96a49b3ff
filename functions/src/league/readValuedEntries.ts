import { MAX_IN_FILTER_VALUES } from '../../../domain/core/query';
import {
  queryEntrantTransfers,
  querySeasonEntries,
} from '../../../domain/league/queries';
import type { LeagueEntry } from '../../../domain/league/types';
import {
  getTransferCutoff,
  valueEntry,
} from '../../../domain/league/valueEntry';
import { queryBalancesOfUsers } from '../../../domain/ledger/queries';
import { queryTickers } from '../../../domain/marketData/queries';
import { getLastPrices } from '../../../domain/portfolio/valuation';
import type { ServerDependencies } from '../core/dependencies';
import { readPages, readQuery } from '../core/firestore';
import type { RefreshLease } from './refreshLease';

/**
 * A read-only transaction locks nothing and sees one snapshot, so a deposit is
 * in both the balances and the transfers, or in neither.
 */
function readAccounts(
  { firestore }: ServerDependencies,
  entries: readonly LeagueEntry[],
) {
  const userIds = entries.map(entry => entry.userId);
  const firstJoinedAt = Math.min(...entries.map(entry => entry.joinedAt));
  return firestore.runTransaction(
    transaction =>
      Promise.all([
        readQuery({ firestore, transaction }, queryBalancesOfUsers(userIds)),
        readQuery(
          { firestore, transaction },
          queryEntrantTransfers(userIds, getTransferCutoff(firstJoinedAt)),
        ),
      ]),
    { readOnly: true },
  );
}

/** Returns every entry with current figures, or final ones after the end. */
export async function readValuedEntries(
  dependencies: ServerDependencies,
  { season, startedAt }: RefreshLease,
): Promise<LeagueEntry[]> {
  const prices = getLastPrices(await readQuery(dependencies, queryTickers()));

  async function valuePage(page: LeagueEntry[]): Promise<LeagueEntry[]> {
    const [balances, transfers] = await readAccounts(dependencies, page);
    return page.map(entry => {
      const account = {
        holdings: balances.filter(({ userId }) => userId === entry.userId),
        transfers: transfers.filter(({ userId }) => userId === entry.userId),
      };
      const figures = valueEntry(entry, account, prices);
      const initialReviewState = figures.isToppedUp ? 'pending' : undefined;
      return {
        ...entry,
        ...figures,
        valuedAt: startedAt,
        reviewState: entry.reviewState ?? initialReviewState,
      };
    });
  }

  const entries: LeagueEntry[] = [];
  for await (const page of readPages(
    dependencies,
    querySeasonEntries(season.id),
    MAX_IN_FILTER_VALUES,
  )) {
    entries.push(...(season.state === 'ended' ? page : await valuePage(page)));
  }
  return entries;
}
