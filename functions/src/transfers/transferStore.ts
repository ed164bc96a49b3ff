import type { EntryRequest } from '../../../domain/ledger/Ledger';
import type { DecimalString } from '../../../domain/money/decimal';
import { getMarketId } from '../../../domain/reference/marketId';
import { KRW } from '../../../domain/reference/types';
import type { Transfer } from '../../../domain/transfers/types';
import { readDocument, type ReadScope } from '../core/firestore';
import { setDocument, type TransactionScope } from '../core/transaction';
import { commitLedger, openLedger } from '../ledger/ledgerStore';
import { addNotification } from '../notifications/addNotification';

/** Reads outside any transaction, so a transfer never locks a ticker. */
export async function readLastPrice(
  { firestore }: ReadScope,
  symbol: string,
): Promise<DecimalString | undefined> {
  return symbol === KRW
    ? '1'
    : (await readDocument({ firestore }, 'tickers', getMarketId(symbol)))?.last;
}

/** Reads, then writes: call it after the transaction's other reads. */
export async function commitEntry(
  scope: TransactionScope,
  entry: EntryRequest,
): Promise<void> {
  const ledger = await openLedger(scope, entry.changes);
  ledger.postEntry(entry);
  commitLedger(scope, ledger);
}

/** Stores a transfer that has just entered its state, and notifies its user. */
export function saveStateChange(
  scope: TransactionScope,
  transfer: Transfer,
): Transfer {
  setDocument(scope, 'transfers', transfer);
  const { id: transferId, userId, direction, symbol, amount, state } = transfer;
  if (
    state === 'under_review' ||
    state === 'completed' ||
    state === 'rejected'
  ) {
    addNotification(scope, userId, {
      type: 'transfer',
      transferId,
      direction,
      symbol,
      amount,
      state,
    });
  }
  return transfer;
}
