import { createEmptyBalance } from '../../../domain/ledger/accounts';
import { queryUserBalances } from '../../../domain/ledger/queries';
import type { Balance } from '../../../domain/ledger/types';
import { queryEntriesAfter } from '../../../domain/monitoring/queries';
import {
  EMPTY_CHECKPOINT,
  advanceCheckpoint,
  findMismatches,
} from '../../../domain/monitoring/reconcileBalance';
import type {
  BalanceCheckpoint,
  Mismatch,
} from '../../../domain/monitoring/types';
import { queryOpenOrders } from '../../../domain/trading/queries';
import { queryPendingTransfers } from '../../../domain/transfers/queries';
import {
  getDocumentRef,
  readDocument,
  readPages,
  readQuery,
  type ReadScope,
} from '../core/firestore';

const ENTRY_PAGE_SIZE = 500;

async function sumLedger(
  scope: ReadScope,
  balance: Balance,
  checkpoint: BalanceCheckpoint,
): Promise<BalanceCheckpoint> {
  const spec = queryEntriesAfter(balance.id, checkpoint.sequence);
  let ledgerSums = checkpoint;
  for await (const entries of readPages(scope, spec, ENTRY_PAGE_SIZE)) {
    ledgerSums = advanceCheckpoint(ledgerSums, balance, entries);
  }
  return ledgerSums;
}

async function compareAccount(scope: ReadScope, userId: string) {
  const [stored, balances, openOrders, pendingTransfers] = await Promise.all([
    readDocument(scope, 'accountCheckpoints', userId),
    readQuery(scope, queryUserBalances(userId)),
    readQuery(scope, queryOpenOrders(userId)),
    readQuery(scope, queryPendingTransfers(userId)),
  ]);
  const balancesBySymbol = { ...stored?.balancesBySymbol };
  // A symbol with a checkpoint and no balance reveals a deleted document.
  const symbols = new Set([
    ...Object.keys(balancesBySymbol),
    ...balances.map(balance => balance.symbol),
  ]);

  const mismatches: Mismatch[] = [];
  for (const symbol of symbols) {
    const balance =
      balances.find(candidate => candidate.symbol === symbol) ??
      createEmptyBalance({ userId, symbol });
    const checkpoint = balancesBySymbol[symbol] ?? EMPTY_CHECKPOINT;
    const ledgerSums = await sumLedger(scope, balance, checkpoint);
    const balanceMismatches = findMismatches({
      balance,
      ledgerSums,
      openOrders,
      pendingTransfers,
    });
    mismatches.push(...balanceMismatches);
    // A mismatched balance keeps its checkpoint, so its entries are read again.
    if (balanceMismatches.length === 0) {
      balancesBySymbol[symbol] = ledgerSums;
    }
  }
  return { mismatches, checkpoint: { id: userId, balancesBySymbol } };
}

/**
 * Compares an account's balances with its ledger entries since the last check,
 * and with its locks. A read-only transaction sees one snapshot and takes no
 * lock, so trading neither disturbs the comparison nor waits for it.
 */
export async function reconcileAccount(
  { firestore }: ReadScope,
  userId: string,
): Promise<Mismatch[]> {
  const { mismatches, checkpoint } = await firestore.runTransaction(
    transaction => compareAccount({ firestore, transaction }, userId),
    { readOnly: true },
  );
  // Any checkpoint is a valid starting point, so overlapping runs need no lock.
  await getDocumentRef(firestore, 'accountCheckpoints', userId).set(checkpoint);
  return mismatches;
}
