import type { BankAccount } from '../reference/banks';
import type { EpochMs } from '../time/duration';
import type { MfaAttempts } from './mfaAttempts';

export type KycState = 'none' | 'pending' | 'approved' | 'rejected';

/** Written only by the server. The document id is the Auth uid. */
export interface User {
  id: string;
  email: string;
  createdAt: EpochMs;
  /** When the user agreed to the collection of personal data and photos. */
  consentedAt?: EpochMs;
  kycState: KycState;
  kycRejectReason?: string;
  /** Set when an identity submission is approved. */
  legalName?: string;
  /** The verified account: the only source and destination of won. */
  bankAccount?: BankAccount;
  mfaEnabled: boolean;
  /** The end of the latest `action` lockout, for the app's countdown. */
  actionMfaLockedUntil?: EpochMs;
  feePlanId: string;
  /** Absent until the first switch, so that a new user has no cooldown. */
  feePlanChangedAt?: EpochMs;
  role?: 'staff';
  frozenAt?: EpochMs;
  deletionRequestedAt?: EpochMs;
  /** Set while staff close the account, which then cannot be cancelled. */
  closureStartedAt?: EpochMs;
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

/** Each purpose has its own counter of wrong codes. */
export type MfaPurpose = 'signIn' | 'action';

/** A user's second factor. `id` is the user id. No client can read it. */
export interface MfaCredential {
  id: string;
  /**
   * - `enrolling`: the password alone issued the secret, and can reissue it.
   * - `recovering`: a recovery code issued the secret.
   * - `active`: a code has proved that the user holds the secret.
   */
  state: 'enrolling' | 'recovering' | 'active';
  encryptedSecret: string;
  /** The TOTP step of the last accepted code; 0 before the first. */
  lastUsedStep: number;
  recoveryCodeHashes: string[];
  attempts: Record<MfaPurpose, MfaAttempts>;
  /** Becomes `encryptedSecret` when that session enters a code from it. */
  replacement?: { encryptedSecret: string; sessionId: string };
}

export interface MfaLockout {
  id: string;
  userId: string;
  purpose: MfaPurpose;
  createdAt: EpochMs;
}

/** What an authenticator app needs, as base32 text and as an otpauth URI. */
export interface MfaEnrollment {
  secret: string;
  uri: string;
}

/** What a caller who has proved the password must do next. */
export type SignInStep = 'consent' | 'enrollment' | 'code' | 'recovery_code';

export type SignInResult =
  'signed_in' | 'wrong_code' | 'locked' | 'recovery_code_used';

/** A second-factor attempt, made after a correct password. */
export interface SignInEvent {
  id: string;
  userId: string;
  deviceName: string;
  result: SignInResult;
  createdAt: EpochMs;
}
