import { randomUUID } from 'node:crypto';
import { CUSTODY_ACCOUNT_ID } from '../../domain/ledger/accounts';
import {
  Decimal,
  negateAmount,
  type DecimalString,
} from '../../domain/money/decimal';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { runTransaction } from '../../functions/src/core/transaction';
import {
  commitLedger,
  openLedger,
} from '../../functions/src/ledger/ledgerStore';

export interface Funding {
  /** Amounts by asset symbol. */
  balances?: Record<string, DecimalString>;
  /** Won per coin, by asset symbol. */
  averageCosts?: Record<string, DecimalString>;
}

/** Credits deposits through the ledger, so that reconciliation still holds. */
export function fundAccount(
  dependencies: ServerDependencies,
  userId: string,
  { balances = {}, averageCosts = {} }: Funding,
): Promise<void> {
  const entries = Object.entries(balances).map(([symbol, amount]) => {
    const transferId = randomUUID();
    const averageCost = averageCosts[symbol];
    const costKrw = averageCost && Decimal.mul(amount, averageCost).toFixed();
    return {
      id: transferId,
      cause: { type: 'deposit', transferId } as const,
      changes: [
        { userId, symbol, available: amount, costKrw },
        { userId: CUSTODY_ACCOUNT_ID, symbol, available: negateAmount(amount) },
      ],
    };
  });
  return runTransaction(dependencies, async scope => {
    const ledger = await openLedger(
      scope,
      entries.flatMap(entry => entry.changes),
    );
    entries.forEach(entry => ledger.postEntry(entry));
    commitLedger(scope, ledger);
  });
}
