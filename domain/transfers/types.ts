import type { DecimalString } from '../money/decimal';
import type { BankAccount } from '../reference/banks';
import type { EpochMs } from '../time/duration';

export type TransferDirection = 'deposit' | 'withdrawal';

/**
 * A withdrawal that needs no review is `requested` until its payout is
 * claimed. One that needs review is `under_review` until staff approve it.
 * Both are then `processing`. A coin deposit is `processing` until confirmed.
 */
export type TransferState =
  | 'requested'
  | 'under_review'
  | 'processing'
  | 'completed'
  | 'rejected'
  | 'cancelled';

export type ReviewReason =
  | 'large_amount'
  | 'daily_total'
  | 'new_address'
  | 'recent_first_deposit'
  | 'no_price';

export type TransferRejectReason =
  | 'unverified_bank_account'
  | 'transaction_dropped'
  | 'review_rejected'
  | 'payout_failed';

/** Who controls a withdrawal's destination, recorded for the travel rule. */
export type DestinationOwner =
  | { type: 'own_wallet' }
  | { type: 'provider'; providerName: string; recipientName: string };

/** The address is in its canonical form. */
export interface CoinDestination {
  address: string;
  memo?: string;
}

export interface Transfer extends Partial<CoinDestination> {
  id: string;
  userId: string;
  symbol: string;
  direction: TransferDirection;
  /** What the recipient gets. A withdrawal costs `amount` plus `fee`. */
  amount: DecimalString;
  fee: DecimalString;
  state: TransferState;
  /** When the transfer entered each state that it has been in. */
  stateTimes: Partial<Record<TransferState, EpochMs>>;
  createdAt: EpochMs;
  completedAt?: EpochMs;
  /** Won value of `amount` at completion. Absent if there was no price. */
  valueKrw?: DecimalString;
  rejectReason?: TransferRejectReason;
  /** What staff wrote to the user when they rejected the withdrawal. */
  rejectMessage?: string;

  /** Won only: the source of a deposit, or the destination of a withdrawal. */
  bankAccount?: BankAccount;
  bankTransactionId?: string;
  txHash?: string;

  /** Coin deposits only: "n of m". */
  confirmations?: number;
  requiredConfirmations?: number;

  /** Withdrawals only. Empty when no review applies. */
  reviewReasons?: ReviewReason[];
  /** Won value of `amount` at the request. Absent if there was no price. */
  requestValueKrw?: DecimalString;
  destinationOwner?: DestinationOwner;
  /** `getDestinationKey` of the asset, address and memo. */
  destinationKey?: string;
  requestHash?: string;
}

export interface AddressBookEntry extends CoinDestination {
  id: string;
  userId: string;
  symbol: string;
  label: string;
  destinationOwner: DestinationOwner;
  createdAt: EpochMs;
  requestHash: string;
}

/** The exchange's bank account for won deposits. */
export interface ReceivingAccount extends BankAccount {
  holderName: string;
}

export type DepositInstructions =
  | {
      type: 'bank';
      verifiedAccount: BankAccount;
      receivingAccount: ReceivingAccount;
      /** Optional bank memo; traces won sent from another account. */
      depositCode: string;
    }
  | ({ type: 'coin' } & CoinDestination);

export interface WithdrawalHold {
  reason: 'password_changed' | 'mfa_reset' | 'bank_account_changed';
  endsAt: EpochMs;
}

/** What restricts a user's withdrawals of one asset, besides the balance. */
export interface WithdrawalStatus {
  /** Won value that can still leave before the 24-hour total needs review. */
  reviewAllowanceKrw: DecimalString;
  /** Staff or monitoring have paused this asset's withdrawals. */
  isPaused: boolean;
  hold?: WithdrawalHold;
}

export interface WithdrawalQuote {
  fee: DecimalString;
  /** `amount` plus `fee`. */
  total: DecimalString;
  valueKrw?: DecimalString;
  /** Empty when no review applies. */
  reviewReasons: ReviewReason[];
}
