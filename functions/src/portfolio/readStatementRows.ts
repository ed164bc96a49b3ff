import { RefusalError } from '../../../domain/core/RefusalError';
import { getBalanceId } from '../../../domain/ledger/accounts';
import type { LedgerEntry } from '../../../domain/ledger/types';
import {
  queryBalanceChanges,
  type SequenceRange,
} from '../../../domain/portfolio/queries';
import {
  toStatementRows,
  type StatementRow,
} from '../../../domain/portfolio/statement/statementRows';
import { getFillId } from '../../../domain/trading/settlement/tradingEvents';
import {
  countQuery,
  readDocuments,
  readQuery,
  type ReadScope,
} from '../core/firestore';

/** A trade changes two balances. A transfer changes one. */
const CHANGES_PER_TRADE = 2;

export interface StatementScope extends ReadScope {
  userId: string;
  /** Every asset that the user has ever held. */
  symbols: string[];
  range: SequenceRange;
}

/** Oldest first. Counts before it reads, so that a refusal is cheap. */
async function readEntries(
  scope: StatementScope,
  maxTradeCount: number,
): Promise<LedgerEntry[]> {
  const { userId, symbols, range } = scope;
  const maxChangeCount = maxTradeCount * CHANGES_PER_TRADE;
  const queries = symbols.map(symbol =>
    queryBalanceChanges(
      getBalanceId({ userId, symbol }),
      range,
      maxChangeCount + 1,
    ),
  );
  const counts = await Promise.all(
    queries.map(query => countQuery(scope, query)),
  );
  if (counts.reduce((sum, count) => sum + count, 0) > maxChangeCount) {
    throw new RefusalError('statement_too_large', {
      limit: maxTradeCount,
    });
  }
  const results = await Promise.all(
    queries.map(query => readQuery(scope, query)),
  );
  return [...indexById(results.flat()).values()].sort(
    (a, b) => a.sequence - b.sequence,
  );
}

function indexById<Document extends { id: string }>(
  documents: (Document | undefined)[],
): Map<string, Document> {
  return new Map(
    documents
      .filter(document => document !== undefined)
      .map(document => [document.id, document]),
  );
}

function getRowFillId({ entryId, event }: StatementRow): string | undefined {
  return 'orderId' in event ? getFillId(entryId, event.type) : undefined;
}

function getRowTransferId({ event }: StatementRow): string | undefined {
  return 'transferId' in event ? event.transferId : undefined;
}

/** The ledger gives the amounts; fills and transfers add fees and details. */
export async function readStatementRows(
  scope: StatementScope,
  maxTradeCount: number,
): Promise<StatementRow[]> {
  const entries = await readEntries(scope, maxTradeCount);
  const rows = entries.flatMap(entry => toStatementRows(entry, scope.userId));
  const fillIds = rows.flatMap(row => getRowFillId(row) ?? []);
  const transferIds = rows.flatMap(row => getRowTransferId(row) ?? []);
  const [fills, transfers] = await Promise.all([
    readDocuments(scope, 'fills', fillIds).then(indexById),
    readDocuments(scope, 'transfers', transferIds).then(indexById),
  ]);
  return rows.map(row => ({
    ...row,
    fill: fills.get(getRowFillId(row) ?? ''),
    transfer: transfers.get(getRowTransferId(row) ?? ''),
  }));
}
