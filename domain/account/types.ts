import type { DecimalString } from '../money/decimal';
import type { EpochMs } from '../time/duration';

export interface RemainingBalance {
  symbol: string;
  /** Available plus locked. */
  amount: DecimalString;
  /** Too small to sell or to withdraw, so the user may forfeit it. */
  isDust: boolean;
}

export interface DeletionObstacles {
  balances: RemainingBalance[];
  openOrderCount: number;
  pendingTransferCount: number;
}

/** A document of a closed account. `id` is `${collection}_${record.id}`. */
export interface ArchivedRecord {
  id: string;
  userId: string;
  collection: string;
  record: { id: string };
  retainUntil: EpochMs;
}
