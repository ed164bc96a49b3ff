import type { DecimalString } from '../money/decimal';
import type { EpochMs } from '../time/duration';

/** One asset of one user or exchange account. `id` is `getBalanceId`. */
export interface Balance {
  id: string;
  /** A user id, or the id of an exchange account. */
  userId: string;
  symbol: string;
  available: DecimalString;
  locked: DecimalString;
  /** Won paid per coin, fees included. Absent for won and for no holding. */
  avgCostKrw?: DecimalString;
  /** The `sequence` of the last ledger entry posted to this balance. */
  sequence: number;
  updatedAt: EpochMs;
}

/** A signed change to one balance. An omitted amount is zero. */
export interface BalanceChange {
  userId: string;
  symbol: string;
  available?: DecimalString;
  locked?: DecimalString;
  /** The won cost of the coins credited, to average into `avgCostKrw`. */
  costKrw?: DecimalString;
}

export interface Posting {
  userId: string;
  symbol: string;
  availableChange: DecimalString;
  lockedChange: DecimalString;
  /** Available plus locked after this posting: the running balance. */
  totalAfter: DecimalString;
}

/** The business event that a ledger entry records. */
export type LedgerCause =
  | { type: 'order_lock' | 'order_release'; orderId: string }
  | {
      type: 'trade';
      marketId: string;
      price: DecimalString;
      qty: DecimalString;
      buyOrderId: string;
      sellOrderId: string;
    }
  | {
      type: 'deposit' | 'withdrawal_lock' | 'withdrawal_refund' | 'withdrawal';
      transferId: string;
    }
  | { type: 'dust_forfeit' };

/** Append-only. The postings of an entry sum to zero for each asset. */
export interface LedgerEntry {
  id: string;
  cause: LedgerCause;
  postings: Posting[];
  /** Every balance that has a posting; reconciliation queries it. */
  balanceIds: string[];
  /** The balances whose total changed; asset history queries it. */
  changedTotalBalanceIds: string[];
  /** The customers who own those balances; statements query it. */
  changedTotalUserIds: string[];
  /** Strictly increases across the entries of any one balance. */
  sequence: number;
  createdAt: EpochMs;
}
