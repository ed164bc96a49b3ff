import {
  querySeasonEntries,
  queryTransfersCompletedSince,
} from '../../../domain/league/queries';
import type { LeagueEntry, LeagueSeason } from '../../../domain/league/types';
import {
  getTransferCutoff,
  valueEntry,
} from '../../../domain/league/valueEntry';
import { getBalanceId } from '../../../domain/ledger/accounts';
import { queryTickers } from '../../../domain/marketData/queries';
import { getLastPrices } from '../../../domain/portfolio/valuation';
import { queryAssets } from '../../../domain/reference/queries';
import type { Asset } from '../../../domain/reference/types';
import type { Transfer } from '../../../domain/transfers/types';
import type { ServerDependencies } from '../core/dependencies';
import {
  readDocuments,
  readPages,
  readQuery,
  type ReadScope,
} from '../core/firestore';
import type { RefreshLease } from './refreshLease';
import { splitIntoPages } from './splitIntoPages';

const QUERY_PAGE_SIZE = 2500;

async function readTransfersByUser(scope: ReadScope, season: LeagueSeason) {
  const query = queryTransfersCompletedSince(
    getTransferCutoff(season.startsAt),
  );
  const transfersByUser = new Map<string, Transfer[]>();
  for await (const page of readPages(scope, query, QUERY_PAGE_SIZE)) {
    for (const transfer of page) {
      const transfers = transfersByUser.get(transfer.userId) ?? [];
      transfers.push(transfer);
      transfersByUser.set(transfer.userId, transfers);
    }
  }
  return transfersByUser;
}

/** Reads by id: one request a page, where a query takes only 30 users. */
async function readBalances(
  scope: ReadScope,
  entries: readonly LeagueEntry[],
  assets: readonly Asset[],
) {
  const balanceIds = entries.flatMap(({ userId }) =>
    assets.map(({ symbol }) => getBalanceId({ userId, symbol })),
  );
  const balances = await readDocuments(scope, 'balances', balanceIds);
  return balances.filter(balance => balance !== undefined);
}

async function valueEntries(
  scope: ReadScope,
  { season, startedAt }: RefreshLease,
): Promise<LeagueEntry[]> {
  const assets = await readQuery(scope, queryAssets());
  const prices = getLastPrices(await readQuery(scope, queryTickers()));
  const transfersByUser = await readTransfersByUser(scope, season);

  async function valuePage(page: LeagueEntry[]): Promise<LeagueEntry[]> {
    const balances = await readBalances(scope, page, assets);
    return page.map(entry => {
      const account = {
        holdings: balances.filter(({ userId }) => userId === entry.userId),
        transfers: transfersByUser.get(entry.userId) ?? [],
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
  const query = querySeasonEntries(season.id);
  for await (const results of readPages(scope, query, QUERY_PAGE_SIZE)) {
    for (const page of splitIntoPages(results)) {
      entries.push(
        ...(season.state === 'ended' ? page : await valuePage(page)),
      );
    }
  }
  return entries;
}

/**
 * Returns every entry with current figures, or final ones after the end.
 * A read-only transaction locks nothing and sees one snapshot, so a deposit is
 * in both the balances and the transfers, or in neither.
 */
export function readValuedEntries(
  { firestore }: ServerDependencies,
  lease: RefreshLease,
): Promise<LeagueEntry[]> {
  return firestore.runTransaction(
    transaction => valueEntries({ firestore, transaction }, lease),
    { readOnly: true },
  );
}
