import type { DecimalString } from '../money/decimal';
import type { Side } from '../trading/types';
import type { EpochMs } from '../time/duration';
import type { TransferDirection } from '../transfers/types';

export interface ValuePoint {
  ts: EpochMs;
  valueKrw: DecimalString;
}

/** A user's total value over time, oldest point first. `id` is the user id. */
export interface PortfolioHistory {
  id: string;
  userId: string;
  hourly: ValuePoint[];
  /** The last hourly point of each KST day. */
  daily: ValuePoint[];
}

/** One user's side of a ledger entry: it never names the counterparty. */
export type BalanceEvent =
  | {
      type: Side;
      orderId: string;
      marketId: string;
      price: DecimalString;
      qty: DecimalString;
    }
  | { type: TransferDirection; transferId: string }
  | { type: 'dust_forfeit' };

export interface AssetHistoryItem {
  /** Unique, and increasing with time, within one asset's history. */
  sequence: number;
  event: BalanceEvent;
  /** Signed, with fees and rebates included. */
  change: DecimalString;
  /** Available plus locked after the change. */
  totalAfter: DecimalString;
  createdAt: EpochMs;
}

export interface AssetHistoryPage {
  /** Newest first. */
  items: AssetHistoryItem[];
  /** The next page's `beforeSequence`. Absent on the last page. */
  nextCursor?: number;
}

export interface StatementFile {
  fileName: string;
  csv: string;
  tradeCount: number;
  transferCount: number;
  /** Rounded coin by coin, as the P/L screen rounds it. */
  realisedPnlKrw: DecimalString;
}
