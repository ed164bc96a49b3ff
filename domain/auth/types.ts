import type { BankAccount } from '../reference/banks';
import type { EpochMs } from '../time/duration';

export type KycState = 'none' | 'pending' | 'approved' | 'rejected';

/** Written only by the server. The document id is the Auth uid. */
export interface User {
  id: string;
  email: string;
  createdAt: EpochMs;
  kycState: KycState;
  kycRejectReason?: string;
  /** Set when an identity submission is approved. */
  legalName?: string;
  /** The verified account: the only source and destination of won. */
  bankAccount?: BankAccount;
  mfaEnabled: boolean;
  feePlanId: string;
  /** Absent until the first switch, so that a new user has no cooldown. */
  feePlanChangedAt?: EpochMs;
  role?: 'staff';
  frozenAt?: EpochMs;
  deletionRequestedAt?: EpochMs;
  /** Each of the next three times blocks withdrawals for 24 hours. */
  passwordChangedAt?: EpochMs;
  mfaResetAt?: EpochMs;
  bankAccountChangedAt?: EpochMs;
  firstKrwDepositAt?: EpochMs;
}

/** Proof that one device passed MFA. Deleting the document revokes it. */
export interface Session {
  id: string;
  userId: string;
  deviceName: string;
  createdAt: EpochMs;
  expiresAt: EpochMs;
}
