import type { LedgerEntry } from '../../ledger/types';
import type { DecimalString } from '../../money/decimal';
import { getBaseSymbol } from '../../reference/marketId';
import { KRW } from '../../reference/types';
import type { EpochMs } from '../../time/duration';
import type { Fill } from '../../trading/types';
import type { Transfer } from '../../transfers/types';
import { getBalanceEvent, getTotalChange } from '../assetHistory';
import type { BalanceEvent } from '../types';

export interface StatementRow {
  entryId: string;
  createdAt: EpochMs;
  event: BalanceEvent;
  /** For a trade, the coin. */
  symbol: string;
  /** Signed ledger changes, with fees and rebates included. */
  coinChange?: DecimalString;
  krwChange?: DecimalString;
  fill?: Pick<Fill, 'fee' | 'rebate' | 'realisedPnlKrw'>;
  transfer?: Pick<
    Transfer,
    'amount' | 'fee' | 'address' | 'memo' | 'bankAccount' | 'txHash'
  >;
}

/** A trade is one row. Any other entry has a row for each changed asset. */
export function toStatementRows(
  entry: LedgerEntry,
  userId: string,
): StatementRow[] {
  const event = getBalanceEvent(entry, userId);
  const row = { entryId: entry.id, createdAt: entry.createdAt, event };
  const getChange = (symbol: string) =>
    getTotalChange(entry, { userId, symbol });

  if ('marketId' in event) {
    const symbol = getBaseSymbol(event.marketId);
    return [
      {
        ...row,
        symbol,
        coinChange: getChange(symbol),
        krwChange: getChange(KRW),
      },
    ];
  }
  return entry.postings
    .filter(posting => posting.userId === userId)
    .map(({ symbol }) =>
      symbol === KRW
        ? { ...row, symbol, krwChange: getChange(symbol) }
        : { ...row, symbol, coinChange: getChange(symbol) },
    );
}
