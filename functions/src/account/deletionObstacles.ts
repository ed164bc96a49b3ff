import {
  isDustBalance,
  listObstacleTypes,
} from '../../../domain/account/deletionObstacles';
import type {
  DeletionObstacles,
  RemainingBalance,
} from '../../../domain/account/types';
import { RefusalError } from '../../../domain/core/RefusalError';
import { getBalanceTotal } from '../../../domain/ledger/accounts';
import { queryUserBalances } from '../../../domain/ledger/queries';
import type { Balance } from '../../../domain/ledger/types';
import { getMarketId } from '../../../domain/reference/marketId';
import { queryOpenOrders } from '../../../domain/trading/queries';
import { queryPendingTransfers } from '../../../domain/transfers/queries';
import {
  readDocument,
  readQuery,
  requireDocument,
  type ReadScope,
} from '../core/firestore';

async function classifyBalance(
  { firestore }: ReadScope,
  balance: Balance,
): Promise<RemainingBalance> {
  const { symbol } = balance;
  // Read outside any transaction: a lock on a ticker would delay trading.
  const [asset, market, ticker] = await Promise.all([
    requireDocument({ firestore }, 'assets', symbol),
    readDocument({ firestore }, 'markets', getMarketId(symbol)),
    readDocument({ firestore }, 'tickers', getMarketId(symbol)),
  ]);
  return {
    symbol,
    amount: getBalanceTotal(balance),
    isDust: isDustBalance(balance, { asset, market, lastPrice: ticker?.last }),
  };
}

export async function readRemainingBalances(
  scope: ReadScope,
  userId: string,
): Promise<RemainingBalance[]> {
  const balances = await readQuery(scope, queryUserBalances(userId));
  return Promise.all(
    balances
      .filter(balance => getBalanceTotal(balance) !== '0')
      .map(balance => classifyBalance(scope, balance)),
  );
}

export async function readDeletionObstacles(
  scope: ReadScope,
  userId: string,
): Promise<DeletionObstacles> {
  const [balances, openOrders, pendingTransfers] = await Promise.all([
    readRemainingBalances(scope, userId),
    readQuery(scope, queryOpenOrders(userId)),
    readQuery(scope, queryPendingTransfers(userId)),
  ]);
  return {
    balances,
    openOrderCount: openOrders.length,
    pendingTransferCount: pendingTransfers.length,
  };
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
