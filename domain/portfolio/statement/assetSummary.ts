import {
  Decimal,
  addAmounts,
  sumAmounts,
  type DecimalString,
} from '../../money/decimal';
import { KRW } from '../../reference/types';
import type { BalanceEvent } from '../types';
import type { StatementRow } from './statementRows';

const REALISED_PNL_DECIMALS = 4;

export interface AssetSummary {
  symbol: string;
  openingBalance: DecimalString;
  /** Signed sums of the rows' changes; fees and rebates are included. */
  changes: Record<BalanceEvent['type'], DecimalString>;
  closingBalance: DecimalString;
  /** Charged in this asset. Trading fees are all in won. */
  fees: DecimalString;
  realisedPnlKrw: DecimalString;
}

/** Rounds before any summing, so that a statement's rows add up to its total. */
export function getRowRealisedPnl({
  fill,
}: StatementRow): DecimalString | undefined {
  return (
    fill?.realisedPnlKrw &&
    new Decimal(fill.realisedPnlKrw)
      .toDecimalPlaces(REALISED_PNL_DECIMALS)
      .toFixed()
  );
}

export function getRowFee({ fill, transfer, symbol }: StatementRow) {
  return fill
    ? { amount: fill.fee, symbol: KRW }
    : transfer && { amount: transfer.fee, symbol };
}

function getRowChange(
  row: StatementRow,
  symbol: string,
): DecimalString | undefined {
  if (symbol === KRW) {
    return row.krwChange;
  }
  return row.symbol === symbol ? row.coinChange : undefined;
}

export function summarizeAsset(
  symbol: string,
  openingBalance: DecimalString,
  rows: readonly StatementRow[],
): AssetSummary {
  const sumChanges = (type: BalanceEvent['type']) =>
    sumAmounts(
      rows
        .filter(row => row.event.type === type)
        .flatMap(row => getRowChange(row, symbol) ?? []),
    );
  const changes = {
    deposit: sumChanges('deposit'),
    withdrawal: sumChanges('withdrawal'),
    buy: sumChanges('buy'),
    sell: sumChanges('sell'),
    dust_forfeit: sumChanges('dust_forfeit'),
  };
  const fees = rows
    .flatMap(row => getRowFee(row) ?? [])
    .filter(fee => fee.symbol === symbol);
  return {
    symbol,
    openingBalance,
    changes,
    closingBalance: addAmounts(
      openingBalance,
      sumAmounts(Object.values(changes)),
    ),
    fees: sumAmounts(fees.map(fee => fee.amount)),
    realisedPnlKrw: sumAmounts(
      rows
        .filter(row => row.symbol === symbol)
        .flatMap(row => getRowRealisedPnl(row) ?? []),
    ),
  };
}
