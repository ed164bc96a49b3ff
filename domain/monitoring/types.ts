import type { DecimalString } from '../money/decimal';
import type { Network } from '../reference/types';
import type { EpochMs } from '../time/duration';

export interface Mismatch {
  userId: string;
  symbol: string;
  /**
   * - `available`, `locked`: the balance differs from its ledger entries.
   * - `open_locks`: `locked` differs from open orders plus pending withdrawals.
   * - `entry_sum`: one of the balance's entries does not sum to zero.
   */
  check: 'available' | 'locked' | 'open_locks' | 'entry_sum';
  expected: DecimalString;
  actual: DecimalString;
}

export type AlertCondition =
  | { type: 'balance_mismatch'; symbol: string; mismatches: Mismatch[] }
  | { type: 'mfa_lockouts'; userId: string; lockoutCount: number }
  | { type: 'cold_storage_low'; coldStoragePct: DecimalString }
  | {
      type: 'address_pool_low';
      pools: { network: Network; availableCount: number }[];
    }
  /** `report` is the JSON of the refused event. */
  | { type: 'report_conflict'; recordId: string; report: string }
  | {
      type: 'return_failed';
      recordId: string;
      symbol: string;
      amount: DecimalString;
    };

/** One alert for each subject: a recurrence replaces the resolved alert. */
export interface Alert {
  id: string;
  condition: AlertCondition;
  state: 'open' | 'resolved';
  raisedAt: EpochMs;
  resolvedAt?: EpochMs;
  /** Absent if the condition cleared by itself. */
  resolution?: { staffEmail: string; reason: string };
}

/** The sums of a balance's ledger entries, up to and including `sequence`. */
export interface BalanceCheckpoint {
  available: DecimalString;
  locked: DecimalString;
  /** The sum of how far each entry is from summing to zero. */
  imbalance: DecimalString;
  sequence: number;
}

/** `id` is the user id, or the id of an exchange account. */
export interface AccountCheckpoint {
  id: string;
  balancesBySymbol: Record<string, BalanceCheckpoint>;
}

/** What the last finished reconciliation leaves for the next one. */
export interface ReconciliationRun {
  id: string;
  startedAt: EpochMs;
  /** The last balance id of the rotating share; absent after the last one. */
  rotationCursor?: string;
  mismatchedUserIds: string[];
}
