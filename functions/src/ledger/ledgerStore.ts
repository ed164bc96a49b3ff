import {
  createEmptyBalance,
  getBalanceId,
  type BalanceKey,
} from '../../../domain/ledger/accounts';
import { Ledger } from '../../../domain/ledger/Ledger';
import { getDocumentRef, readDocuments } from '../core/firestore';
import type { TransactionScope } from '../core/transaction';

/** Reads the balances that the transaction's entries will change. */
export async function openLedger(
  scope: TransactionScope,
  keys: readonly BalanceKey[],
): Promise<Ledger> {
  const balances = await readDocuments(
    scope,
    'balances',
    keys.map(getBalanceId),
  );
  return new Ledger(
    scope.now,
    keys.map((key, index) => balances[index] ?? createEmptyBalance(key)),
  );
}

/** The only writer of balances and ledger entries. */
export function commitLedger(
  { firestore, transaction }: TransactionScope,
  ledger: Ledger,
): void {
  for (const entry of ledger.getEntries()) {
    transaction.create(
      getDocumentRef(firestore, 'ledgerEntries', entry.id),
      entry,
    );
  }
  for (const balance of ledger.getChangedBalances()) {
    transaction.set(getDocumentRef(firestore, 'balances', balance.id), balance);
  }
}
