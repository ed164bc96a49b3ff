import {
  isDustBalance,
  listObstacleTypes,
} from '../../../domain/account/deletionObstacles';
import {
  queryOpenOrdersOfUsers,
  queryTransfersOfUsers,
} from '../../../domain/account/queries';
import type {
  DeletionObstacles,
  RemainingBalance,
} from '../../../domain/account/types';
import { RefusalError } from '../../../domain/core/RefusalError';
import { getBalanceTotal } from '../../../domain/ledger/accounts';
import { queryBalancesOfUsers } from '../../../domain/ledger/queries';
import type { Balance } from '../../../domain/ledger/types';
import { getMarketId } from '../../../domain/reference/marketId';
import { PENDING_TRANSFER_STATES } from '../../../domain/transfers/transferState';
import { readQuery, type ReadScope } from '../core/firestore';
import { readDocumentGroups } from '../core/readDocumentGroups';

type ObstacleRecords = Awaited<ReturnType<typeof readObstacleRecords>>;

/** Takes from 1 to `MAX_IN_FILTER_VALUES` ids. */
export async function readObstacleRecords(scope: ReadScope, userIds: string[]) {
  const [allBalances, openOrders, ...transfersByState] = await Promise.all([
    readQuery(scope, queryBalancesOfUsers(userIds)),
    readQuery(scope, queryOpenOrdersOfUsers(userIds)),
    ...PENDING_TRANSFER_STATES.map(state =>
      readQuery(scope, queryTransfersOfUsers(userIds, state)),
    ),
  ]);
  const balances = allBalances.filter(
    balance => getBalanceTotal(balance) !== '0',
  );
  const symbols = balances.map(balance => balance.symbol);
  const marketIds = symbols.map(getMarketId);
  // Read outside any transaction: a lock on a ticker would delay trading.
  const listings = await readDocumentGroups(
    { firestore: scope.firestore },
    { assets: symbols, markets: marketIds, tickers: marketIds },
  );
  return {
    ...listings,
    balances,
    openOrders,
    pendingTransfers: transfersByState.flat(),
  };
}

function classifyBalance(
  balance: Balance,
  { assets, markets, tickers }: ObstacleRecords,
): RemainingBalance {
  const { symbol } = balance;
  const asset = assets.find(({ id }) => id === symbol);
  if (!asset) {
    throw new Error(`A balance must have an asset: balanceId=${balance.id}`);
  }
  const market = markets.find(({ id }) => id === getMarketId(symbol));
  const ticker = tickers.find(({ id }) => id === getMarketId(symbol));
  return {
    symbol,
    amount: getBalanceTotal(balance),
    isDust: isDustBalance(balance, { asset, market, lastPrice: ticker?.last }),
  };
}

export function findDeletionObstacles(
  records: ObstacleRecords,
  userId: string,
): DeletionObstacles {
  const isOwned = (record: { userId: string }) => record.userId === userId;
  return {
    balances: records.balances
      .filter(isOwned)
      .map(balance => classifyBalance(balance, records)),
    openOrderCount: records.openOrders.filter(isOwned).length,
    pendingTransferCount: records.pendingTransfers.filter(isOwned).length,
  };
}

export async function readDeletionObstacles(
  scope: ReadScope,
  userId: string,
): Promise<DeletionObstacles> {
  const records = await readObstacleRecords(scope, [userId]);
  return findDeletionObstacles(records, userId);
}

export async function assertNoDeletionObstacle(
  scope: ReadScope,
  userId: string,
): Promise<void> {
  const obstacles = listObstacleTypes(
    await readDeletionObstacles(scope, userId),
  );
  if (obstacles.length > 0) {
    throw new RefusalError('deletion_blocked', { obstacles });
  }
}
