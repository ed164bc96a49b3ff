import type { DecimalString } from '../money/decimal';
import type { BankAccount } from '../reference/banks';
import type { Asset, Network } from '../reference/types';
import type { EpochMs } from '../time/duration';
import type { DepositReport } from './depositReport';
import type { CoinDestination, DestinationOwner } from './types';

/** An address of the cold wallet. A memo network's address is never used up. */
export interface PoolAddress {
  id: string;
  network: Network;
  address: string;
  isAvailable: boolean;
  importedAt: EpochMs;
}

/** What identifies one user's deposits on one network. */
export interface DepositRoute {
  id: string;
  userId: string;
  network: Network;
  /** Empty for the bank, where `memo` is the user's deposit code. */
  address: string;
  memo?: string;
}

/** A deposit that matches no user. `id` is the id that its transfer gets. */
export interface UnmatchedDeposit {
  id: string;
  deposit: DepositReport;
  state: 'open' | 'assigned' | 'returned';
  createdAt: EpochMs;
}

export type DepositResolution =
  | { type: 'credit'; userId: string; userEmail: string }
  /** Won goes back to its sender, so only a coin has a destination. */
  | { type: 'return'; destination?: CoinDestination };

/** A staff member's entry, which takes effect when another approves it. */
export interface DepositProposal {
  id: string;
  depositId: string;
  deposit: DepositReport;
  resolution: DepositResolution;
  note: string;
  state: 'pending' | 'approved' | 'rejected';
  proposerId: string;
  proposerEmail: string;
  createdAt: EpochMs;
  requestHash: string;
}

export interface PayoutClaimant {
  /** A staff member's user id, or `getCustodianClaimant`'s id. */
  id: string;
  name: string;
}

export type PayoutState = 'queued' | 'claimed' | 'sent' | 'failed';

/** Money to send. `id` is that of the withdrawal or the returned deposit. */
export interface Payout extends Partial<CoinDestination> {
  id: string;
  kind: 'withdrawal' | 'deposit_return';
  /** Absent for the return of an unmatched deposit. */
  userId?: string;
  symbol: string;
  amount: DecimalString;
  bankAccount?: BankAccount;
  /** The name to check against `bankAccount`, or to give for the travel rule. */
  holderName?: string;
  destinationOwner?: DestinationOwner;
  state: PayoutState;
  claim?: { claimant: PayoutClaimant; claimedAt: EpochMs };
  /** The transaction hash or bank transaction id of a sent payout. */
  transactionId?: string;
  createdAt: EpochMs;
}

/** What the wallets hold of one asset. `id` is the symbol. */
export interface CustodyHolding {
  id: string;
  /** For won, the bank balance. */
  hot: DecimalString;
  cold: DecimalString;
  measuredAt: EpochMs;
}

/** Exists while an asset's withdrawals are paused. `id` is the symbol. */
export interface WithdrawalPause {
  id: string;
  cause: 'reconciliation' | 'staff';
  pausedAt: EpochMs;
}

export type ListedAsset = Asset & { pause?: WithdrawalPause };
