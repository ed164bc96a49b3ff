import { formatAssetAmount } from '../../../../domain/format/amounts';
import { queryTickers } from '../../../../domain/marketData/queries';
import { getLastPrices } from '../../../../domain/portfolio/valuation';
import { queryAssets } from '../../../../domain/reference/queries';
import {
  createCustodyReport,
  type CustodyReport,
} from '../../../../domain/transfers/custodyReport';
import { queryExchangeBalances } from '../../../../domain/transfers/queries';
import type { TransferEventOf } from '../../../../domain/transfers/transferEvent';
import {
  readDocument,
  readDocuments,
  readQuery,
  requireDocument,
  type ReadScope,
} from '../../core/firestore';
import type { CallHandler } from '../../core/serverArea';
import {
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../../core/transaction';
import { recordStaffAction } from '../../staff/auditLog';

export async function readCustodyReport(
  scope: ReadScope,
): Promise<CustodyReport> {
  const [assets, tickers, exchangeBalances] = await Promise.all([
    readQuery(scope, queryAssets()),
    readQuery(scope, queryTickers()),
    readQuery(scope, queryExchangeBalances()),
  ]);
  const symbols = assets.map(asset => asset.symbol);
  const holdings = await readDocuments(scope, 'custodyHoldings', symbols);
  return createCustodyReport({
    symbols,
    holdings: holdings.filter(holding => holding !== undefined),
    exchangeBalances,
    lastPrices: getLastPrices(tickers),
  });
}

/** Keeps the latest measurement, whatever order the reports arrive in. */
export async function saveHolding(
  scope: TransactionScope,
  { symbol, hot, cold, ...report }: Omit<TransferEventOf<'holdings'>, 'type'>,
): Promise<void> {
  await requireDocument(scope, 'assets', symbol);
  const stored = await readDocument(scope, 'custodyHoldings', symbol);
  // A time in the future would suppress every report until then.
  const measuredAt = Math.min(report.measuredAt, scope.now);
  if (measuredAt >= (stored?.measuredAt ?? 0)) {
    setDocument(scope, 'custodyHoldings', {
      id: symbol,
      hot,
      cold,
      measuredAt,
    });
  }
}

export const getCustodyReport: CallHandler<'getCustodyReport'> = (_, context) =>
  readCustodyReport(context);

export const recordHolding: CallHandler<'recordHolding'> = (request, context) =>
  runTransaction(context, async scope => {
    const { symbol, hot, cold } = request;
    await saveHolding(scope, { ...request, measuredAt: scope.now });
    recordStaffAction(scope, context.caller, {
      category: 'transfers',
      summary: `Recorded holdings of ${formatAssetAmount(hot, symbol)} hot and ${formatAssetAmount(cold, symbol)} cold`,
      recordId: symbol,
    });
    return {};
  });
