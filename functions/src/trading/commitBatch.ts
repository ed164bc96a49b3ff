import type { PublicTrade } from '../../../domain/marketData/types';
import type { CommandResult } from '../../../domain/trading/commands';
import { RECENT_TRADE_COUNT } from '../../../domain/trading/limits';
import { hasDueActivations } from '../../../domain/trading/matching/activateStopOrders';
import type {
  MatchingResult,
  UserCommand,
} from '../../../domain/trading/matching/types';
import { settleEvents } from '../../../domain/trading/settlement/settleEvents';
import type { ServerDependencies } from '../core/dependencies';
import {
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import { commitLedger } from '../ledger/ledgerStore';
import { writeMarketData } from '../marketData/marketDataStore';
import { matchStoredOrders } from './matchStoredOrders';
import { prepareBookUpdate } from './prepareBookUpdate';
import {
  readMarketSnapshot,
  type StoredMarketSnapshot,
} from './readMarketSnapshot';
import { readSettlementInputs } from './readSettlementInputs';
import { writeSettlement } from './writeSettlement';

export interface CommittedBatch {
  /** For the first commands. Any others did not fit, and have not run. */
  results: CommandResult[];
  /** Triggered stop orders did not fit: commit again, even with no command. */
  hasDueActivations: boolean;
}

function writeMarketDocuments(
  scope: TransactionScope,
  { market, marketData }: StoredMarketSnapshot,
  { events, state }: MatchingResult,
  recentTrades: PublicTrade[],
): void {
  const trades = events
    .filter(event => event.type === 'trade')
    .map(event => event.trade);
  setDocument(scope, 'matchingStates', state);
  writeMarketData(scope, marketData, trades);
  if (trades.length > 0) {
    setDocument(scope, 'recentTrades', {
      id: market.id,
      trades: [...trades]
        .reverse()
        .concat(recentTrades)
        .slice(0, RECENT_TRADE_COUNT),
    });
  }
}

/** Runs commands of one market in one transaction. */
export function commitBatch(
  dependencies: ServerDependencies,
  marketId: string,
  commands: readonly UserCommand[],
): Promise<CommittedBatch> {
  return runTransaction<CommittedBatch>(dependencies, async scope => {
    const snapshot = await readMarketSnapshot(scope, marketId, commands);
    if (!snapshot) {
      return {
        results: commands.map(() => ({ errorCode: 'not_found' })),
        hasDueActivations: false,
      };
    }
    const result = await matchStoredOrders(scope, snapshot, commands);
    const [{ ledger, traderStates, recentTrades }, writeBook] =
      await Promise.all([
        readSettlementInputs(scope, snapshot, result),
        prepareBookUpdate(scope, snapshot, result.orderChanges),
      ]);
    const settlement = settleEvents(ledger, traderStates, result);

    commitLedger(scope, ledger);
    writeSettlement(scope, settlement);
    writeMarketDocuments(scope, snapshot, result, recentTrades);
    writeBook();
    return {
      results: settlement.results,
      hasDueActivations: hasDueActivations(snapshot.market, result.state),
    };
  });
}
