import { getBalanceId } from '../../../domain/ledger/accounts';
import { SEQUENCES_PER_MS } from '../../../domain/ledger/Ledger';
import { queryUserBalances } from '../../../domain/ledger/queries';
import {
  Decimal,
  sumAmounts,
  type DecimalString,
} from '../../../domain/money/decimal';
import { getTotalAfter } from '../../../domain/portfolio/assetHistory';
import {
  queryBalanceChanges,
  type SequenceRange,
} from '../../../domain/portfolio/queries';
import { summarizeAsset } from '../../../domain/portfolio/statement/assetSummary';
import { formatStatementCsv } from '../../../domain/portfolio/statement/formatStatementCsv';
import { DAY_MS } from '../../../domain/time/duration';
import { getKstDayStart } from '../../../domain/time/kst';
import { readQuery, type ReadScope } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { readStatementRows, type StatementScope } from './readStatementRows';

/** Keeps the response below 1 MB, and the call within the app's timeout. */
const MAX_TRADE_COUNT = 5000;

async function readOpeningBalance(
  scope: StatementScope,
  symbol: string,
): Promise<DecimalString> {
  const key = { userId: scope.userId, symbol };
  const [previousEntry] = await readQuery(
    scope,
    queryBalanceChanges(
      getBalanceId(key),
      { start: 0, end: scope.range.start },
      1,
    ),
  );
  return previousEntry ? getTotalAfter(previousEntry, key) : '0';
}

async function readStatement(
  readScope: ReadScope,
  userId: string,
  range: SequenceRange,
) {
  const balances = await readQuery(readScope, queryUserBalances(userId));
  const symbols = balances.map(balance => balance.symbol);
  const scope = { ...readScope, userId, symbols, range };
  const rows = await readStatementRows(scope, MAX_TRADE_COUNT);
  const summaries = await Promise.all(
    symbols.map(async symbol =>
      summarizeAsset(symbol, await readOpeningBalance(scope, symbol), rows),
    ),
  );
  return { rows, summaries };
}

export const exportStatement: CallHandler<'exportStatement'> = async (
  { fromDate, toDate, language },
  { firestore, caller },
) => {
  const range = {
    start: getKstDayStart(fromDate) * SEQUENCES_PER_MS,
    end: (getKstDayStart(toDate) + DAY_MS) * SEQUENCES_PER_MS,
  };
  // A read-only transaction gives one snapshot and locks nothing.
  const { rows, summaries } = await firestore.runTransaction(
    transaction =>
      readStatement({ firestore, transaction }, caller.userId, range),
    { readOnly: true },
  );
  return {
    fileName: `naru-statement_${fromDate}_${toDate}.csv`,
    csv: formatStatementCsv(rows, summaries, language),
    tradeCount: rows.filter(row => 'orderId' in row.event).length,
    transferCount: rows.filter(row => 'transferId' in row.event).length,
    realisedPnlKrw: sumAmounts(
      summaries.map(summary => Decimal.round(summary.realisedPnlKrw)),
    ),
  };
};
