import Papa from 'papaparse';
import type { Language } from '../../reference/types';
import type { EpochMs } from '../../time/duration';
import { getKstDayStart, toKstDate } from '../../time/kst';
import {
  getRowFee,
  getRowRealisedPnl,
  type AssetSummary,
} from './assetSummary';
import { toAmountCell, toTextCell } from './spreadsheetCells';
import { STATEMENT_LABELS, type StatementLabels } from './statementLabels';
import type { StatementRow } from './statementRows';

type Column<Row> = [
  heading: keyof StatementLabels,
  formatCell: (row: Row, labels: StatementLabels) => string,
];

function formatKstTimestamp(time: EpochMs): string {
  const date = toKstDate(time);
  const timeOfDay = new Date(time - getKstDayStart(date));
  return `${date} ${timeOfDay.toISOString().slice(11, 19)}`;
}

function getTrade({ event }: StatementRow) {
  return 'orderId' in event ? event : undefined;
}

function getReference(row: StatementRow): string | undefined {
  return 'transferId' in row.event
    ? row.event.transferId
    : getTrade(row)?.orderId;
}

const ROW_COLUMNS: Column<StatementRow>[] = [
  ['time', row => formatKstTimestamp(row.createdAt)],
  ['type', (row, labels) => labels[row.event.type]],
  ['asset', row => toTextCell(row.symbol)],
  ['qty', row => toAmountCell(getTrade(row)?.qty ?? row.transfer?.amount)],
  ['price', row => toAmountCell(getTrade(row)?.price)],
  ['fee', row => toAmountCell(getRowFee(row)?.amount)],
  ['feeAsset', row => toTextCell(getRowFee(row)?.symbol)],
  ['rebate', row => toAmountCell(row.fill?.rebate)],
  ['coinChange', row => toAmountCell(row.coinChange)],
  ['krwChange', row => toAmountCell(row.krwChange)],
  ['realisedPnl', row => toAmountCell(getRowRealisedPnl(row))],
  [
    'address',
    ({ transfer }) =>
      toTextCell(transfer?.address ?? transfer?.bankAccount?.accountNumber),
  ],
  ['memo', row => toTextCell(row.transfer?.memo)],
  ['txHash', row => toTextCell(row.transfer?.txHash)],
  ['reference', row => toTextCell(getReference(row))],
];

const SUMMARY_COLUMNS: Column<AssetSummary>[] = [
  ['summaryAsset', summary => toTextCell(summary.symbol)],
  ['openingBalance', summary => toAmountCell(summary.openingBalance)],
  ['deposit', summary => toAmountCell(summary.changes.deposit)],
  ['withdrawal', summary => toAmountCell(summary.changes.withdrawal)],
  ['buy', summary => toAmountCell(summary.changes.buy)],
  ['sell', summary => toAmountCell(summary.changes.sell)],
  ['dust_forfeit', summary => toAmountCell(summary.changes.dust_forfeit)],
  ['closingBalance', summary => toAmountCell(summary.closingBalance)],
  ['includedFees', summary => toAmountCell(summary.fees)],
  ['realisedPnl', summary => toAmountCell(summary.realisedPnlKrw)],
];

function buildTable<Row>(
  columns: Column<Row>[],
  rows: readonly Row[],
  labels: StatementLabels,
): string[][] {
  return [
    columns.map(([heading]) => labels[heading]),
    ...rows.map(row =>
      columns.map(([, formatCell]) => formatCell(row, labels)),
    ),
  ];
}

/** Writes the rows, an empty line, then the totals of each asset. */
export function formatStatementCsv(
  rows: readonly StatementRow[],
  summaries: readonly AssetSummary[],
  language: Language,
): string {
  const labels = STATEMENT_LABELS[language];
  const csv = Papa.unparse([
    ...buildTable(ROW_COLUMNS, rows, labels),
    [],
    ...buildTable(SUMMARY_COLUMNS, summaries, labels),
  ]);
  // Without a byte order mark, Korean Excel decodes the file as CP949.
  return Papa.BYTE_ORDER_MARK + csv;
}
