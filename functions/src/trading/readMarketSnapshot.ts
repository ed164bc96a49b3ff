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
import { readMarketData, type MarketData } from '../marketData/marketDataStore';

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
  const [documents, marketData] = await Promise.all([
    readDocumentGroups(scope, {
      matchingStates: [marketId],
      markets: [marketId],
      orderbook: [marketId],
      feePlans: placements.map(command => command.feePlanId),
      balances: placements.flatMap(listLockableBalanceIds),
      traderStates: placements.map(command => command.userId),
      orders: [
        ...placements.map(command => command.newOrderId),
        ...cancellations.map(command => command.orderId),
      ],
    }),
    readMarketData(scope, marketId),
  ]);
  const {
    markets: [market],
    matchingStates: [state = createMatchingState(marketId)],
    orderbook: [book],
    ...commandDocuments
  } = documents;
  return (
    market && {
      ...commandDocuments,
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
