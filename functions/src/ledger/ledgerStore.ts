import {
  createEmptyBalance,
  getBalanceId,
  type BalanceKey,
} from '../../../domain/ledger/accounts';
import { Ledger } from '../../../domain/ledger/Ledger';
import { getDocumentRef, readDocuments } from '../core/firestore';
import type { TransactionScope } from '../core/transaction';

/** Reads the balances in `keys` that `ledger` does not hold yet. */
export async function loadBalances(
  scope: TransactionScope,
  ledger: Ledger,
  keys: readonly BalanceKey[],
): Promise<void> {
  const missingKeys = new Map(
    keys
      .filter(key => !ledger.hasBalance(key))
      .map(key => [getBalanceId(key), key]),
  );
  const balances = await readDocuments(scope, 'balances', [
    ...missingKeys.keys(),
  ]);
  ledger.addBalances(
    [...missingKeys.values()].map(
      (key, index) => balances[index] ?? createEmptyBalance(key),
    ),
  );
}

export async function openLedger(
  scope: TransactionScope,
  keys: readonly BalanceKey[],
): Promise<Ledger> {
  const ledger = new Ledger(scope.now);
  await loadBalances(scope, ledger, keys);
  return ledger;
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
