import { getBalanceId } from '../../../domain/ledger/accounts';
import { getBaseSymbol } from '../../../domain/reference/marketId';
import { KRW } from '../../../domain/reference/types';
import { createMatchingState } from '../../../domain/trading/matching/matchCommands';
import type {
  MarketSnapshot,
  PlacementCommand,
  UserCommand,
} from '../../../domain/trading/matching/types';
import { getLockedSymbol } from '../../../domain/trading/order/orderAmounts';
import type { OrderBook } from '../../../domain/trading/types';
import { readDocumentGroups } from '../core/readDocumentGroups';
import type { TransactionScope } from '../core/transaction';
import {
  prepareMarketData,
  type MarketData,
} from '../marketData/marketDataStore';

export interface StoredMarketSnapshot extends MarketSnapshot {
  book?: OrderBook;
  marketData: MarketData;
}

/** An amend's side is unknown until its order has been read. */
function listLockableBalanceIds(command: PlacementCommand): string[] {
  const symbols =
    command.type === 'place'
      ? [getLockedSymbol(command)]
      : [KRW, getBaseSymbol(command.marketId)];
  return symbols.map(symbol =>
    getBalanceId({ userId: command.userId, symbol }),
  );
}

/** Reads what the commands name. Undefined if the market does not exist. */
export async function readMarketSnapshot(
  scope: TransactionScope,
  marketId: string,
  commands: readonly UserCommand[],
): Promise<StoredMarketSnapshot | undefined> {
  const placements = commands.filter(command => command.type !== 'cancel');
  const cancellations = commands.filter(command => command.type !== 'place');
  const documents = await readDocumentGroups(scope, {
    matchingStates: [marketId],
    markets: [marketId],
    orderbook: [marketId],
    tickers: [marketId],
    priceAlertThresholds: [marketId],
    feePlans: placements.map(command => command.feePlanId),
    balances: placements.flatMap(listLockableBalanceIds),
    traderStates: placements.map(command => command.userId),
    orders: [
      ...placements.map(command => command.newOrderId),
      ...cancellations.map(command => command.orderId),
    ],
  });
  const marketData = await prepareMarketData(scope, marketId, documents);
  const {
    markets: [market],
    matchingStates: [state = createMatchingState(marketId)],
    orderbook: [book],
    feePlans,
    balances,
    traderStates,
    orders,
  } = documents;
  return (
    market && {
      feePlans,
      balances,
      traderStates,
      orders,
      now: scope.now,
      market,
      state,
      book,
      marketData,
      lastPrice: marketData.ticker?.last,
      queuePrefixes: {},
    }
  );
}
