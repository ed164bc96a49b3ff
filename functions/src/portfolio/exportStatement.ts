import { SEQUENCES_PER_MS } from '../../../domain/ledger/Ledger';
import { queryUserBalances } from '../../../domain/ledger/queries';
import { Decimal, sumAmounts } from '../../../domain/money/decimal';
import type { SequenceRange } from '../../../domain/portfolio/queries';
import { summarizeAsset } from '../../../domain/portfolio/statement/assetSummary';
import { formatStatementCsv } from '../../../domain/portfolio/statement/formatStatementCsv';
import { DAY_MS } from '../../../domain/time/duration';
import { getKstDayStart } from '../../../domain/time/kst';
import { readQuery, type ReadScope } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { readOpeningBalance } from './readOpeningBalance';
import { readPeriodEntries } from './readPeriodEntries';
import { readStatementRows } from './readStatementRows';

/** Keeps the response near 1 MB, and the call within the app's timeout. */
const MAX_ENTRY_COUNT = 5000;

async function readStatement(
  scope: ReadScope,
  userId: string,
  range: SequenceRange,
) {
  const balances = await readQuery(scope, queryUserBalances(userId));
  const entries = await readPeriodEntries(
    scope,
    userId,
    range,
    MAX_ENTRY_COUNT,
  );
  const rows = await readStatementRows(scope, userId, entries);
  const summaries = await Promise.all(
    balances.map(async balance =>
      summarizeAsset(
        balance.symbol,
        await readOpeningBalance(scope, balance, range, entries),
        rows,
      ),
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
