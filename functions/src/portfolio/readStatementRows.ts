import { indexById } from '../../../domain/core/indexById';
import type { LedgerEntry } from '../../../domain/ledger/types';
import {
  toStatementRows,
  type StatementRow,
} from '../../../domain/portfolio/statement/statementRows';
import { getFillId } from '../../../domain/trading/settlement/tradingEvents';
import type { ReadScope } from '../core/firestore';
import { readDocumentGroups } from '../core/readDocumentGroups';

function getRowFillId({ entryId, event }: StatementRow): string | undefined {
  return 'orderId' in event ? getFillId(entryId, event.type) : undefined;
}

function getRowTransferId({ event }: StatementRow): string | undefined {
  return 'transferId' in event ? event.transferId : undefined;
}

/** The ledger gives the amounts; fills and transfers add fees and details. */
export async function readStatementRows(
  scope: ReadScope,
  userId: string,
  entries: readonly LedgerEntry[],
): Promise<StatementRow[]> {
  const rows = entries.flatMap(entry => toStatementRows(entry, userId));
  const { fills, transfers } = await readDocumentGroups(scope, {
    fills: rows.flatMap(row => getRowFillId(row) ?? []),
    transfers: rows.flatMap(row => getRowTransferId(row) ?? []),
  });
  const fillsById = indexById(fills);
  const transfersById = indexById(transfers);
  return rows.map(row => ({
    ...row,
    fill: fillsById.get(getRowFillId(row) ?? ''),
    transfer: transfersById.get(getRowTransferId(row) ?? ''),
  }));
}
