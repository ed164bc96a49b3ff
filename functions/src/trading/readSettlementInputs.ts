import {
  createEmptyBalance,
  getBalanceId,
} from '../../../domain/ledger/accounts';
import { Ledger } from '../../../domain/ledger/Ledger';
import type { PublicTrade } from '../../../domain/marketData/types';
import type {
  MarketSnapshot,
  MatchingResult,
} from '../../../domain/trading/matching/types';
import { listAffectedTraderIds } from '../../../domain/trading/settlement/traderStates';
import type { TraderState } from '../../../domain/trading/types';
import { readDocumentGroups } from '../core/readDocumentGroups';
import type { TransactionScope } from '../core/transaction';

interface SettlementInputs {
  ledger: Ledger;
  traderStates: TraderState[];
  /** Read only if the batch has a trade. */
  recentTrades: PublicTrade[];
}

/** Reads, in one round trip, what the result changes and the snapshot lacks. */
export async function readSettlementInputs(
  scope: TransactionScope,
  snapshot: MarketSnapshot,
  { events, orderChanges }: MatchingResult,
): Promise<SettlementInputs> {
  const ledger = new Ledger(scope.now, snapshot.balances);
  const unreadBalanceKeys = events
    .flatMap(event => event.entry.changes)
    .filter(key => !ledger.hasBalance(key));
  const unreadTraderIds = listAffectedTraderIds(orderChanges).filter(
    userId => !snapshot.traderStates.some(({ id }) => id === userId),
  );
  const hasTrades = events.some(event => event.type === 'trade');

  const documents = await readDocumentGroups(scope, {
    balances: unreadBalanceKeys.map(getBalanceId),
    traderStates: unreadTraderIds,
    recentTrades: hasTrades ? [snapshot.market.id] : [],
  });
  ledger.addBalances(documents.balances);
  ledger.addBalances(unreadBalanceKeys.map(createEmptyBalance));
  return {
    ledger,
    traderStates: [...snapshot.traderStates, ...documents.traderStates],
    recentTrades: documents.recentTrades[0]?.trades ?? [],
  };
}
