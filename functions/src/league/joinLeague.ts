import { RefusalError } from '../../../domain/core/RefusalError';
import { calculateReturn } from '../../../domain/league/calculateReturn';
import { queryTransfersCompletedSince } from '../../../domain/league/queries';
import { getSeasonState } from '../../../domain/league/seasons';
import {
  getLeagueEntryId,
  type LeagueEntry,
} from '../../../domain/league/types';
import { getTransferCutoff } from '../../../domain/league/valueEntry';
import { queryUserBalances } from '../../../domain/ledger/queries';
import { queryTickers } from '../../../domain/marketData/queries';
import {
  getLastPrices,
  valuePortfolio,
} from '../../../domain/portfolio/valuation';
import { readDocument, readQuery, requireDocument } from '../core/firestore';
import { assertSameRequest, hashRequest } from '../core/idempotency';
import type { CallHandler } from '../core/serverArea';
import {
  createDocument,
  runTransaction,
  type TransactionScope,
} from '../core/transaction';
import { getAliasId } from './aliasId';

async function readJoinFigures(scope: TransactionScope, userId: string) {
  const [tickers, balances, transfers] = await Promise.all([
    // Outside the transaction: a lock on the tickers would delay every order.
    readQuery({ firestore: scope.firestore }, queryTickers()),
    readQuery(scope, queryUserBalances(userId)),
    readQuery(
      scope,
      queryTransfersCompletedSince(getTransferCutoff(scope.now), userId),
    ),
  ]);
  const { totalValueKrw } = valuePortfolio(balances, getLastPrices(tickers));
  return {
    ...calculateReturn(totalValueKrw, [], totalValueKrw),
    joinValueKrw: totalValueKrw,
    joinTransferIds: transfers.map(transfer => transfer.id),
  };
}

export const joinLeague: CallHandler<'joinLeague'> = (request, context) =>
  runTransaction(context, async scope => {
    const { seasonId, alias, idempotencyKey } = request;
    const { userId } = context.caller;
    const id = getLeagueEntryId(seasonId, userId);

    const storedEntry = await readDocument(scope, 'leagueEntries', id);
    if (storedEntry?.idempotencyKey === idempotencyKey) {
      assertSameRequest(storedEntry, request);
      return storedEntry;
    }
    if (storedEntry) {
      throw new RefusalError('league_already_joined');
    }
    const season = await requireDocument(scope, 'leagueSeasons', seasonId);
    if (getSeasonState(season, scope.now) !== 'active') {
      throw new RefusalError('season_not_active');
    }
    const aliasId = getAliasId(seasonId, alias);
    if (await readDocument(scope, 'leagueAliases', aliasId)) {
      throw new RefusalError('alias_taken', { field: 'alias' });
    }

    const entry: LeagueEntry = {
      id,
      seasonId,
      userId,
      displayAlias: alias,
      joinedAt: scope.now,
      valuedAt: scope.now,
      ...(await readJoinFigures(scope, userId)),
      idempotencyKey,
      requestHash: hashRequest(request),
    };
    createDocument(scope, 'leagueAliases', { id: aliasId });
    createDocument(scope, 'leagueEntries', entry);
    return entry;
  });
