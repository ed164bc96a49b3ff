import type { User } from '../auth/types';
import type { BankAccount } from '../reference/banks';
import type { EpochMs } from '../time/duration';
import type { CalendarDate } from '../time/kst';

export const REVIEW_STATES = ['pending', 'approved', 'rejected'] as const;

export type ReviewState = (typeof REVIEW_STATES)[number];

export const BANK_ACCOUNT_REJECT_REASONS = [
  'bank_holder_mismatch',
  'bank_account_not_found',
  'other',
] as const;

export const KYC_REJECT_REASONS = [
  'id_unreadable',
  'id_not_accepted',
  'selfie_mismatch',
  'details_mismatch',
  ...BANK_ACCOUNT_REJECT_REASONS,
] as const;

/** A code, so that the app explains it in the customer's language. */
export type KycRejectReason = (typeof KYC_REJECT_REASONS)[number];

/** A customer's request that staff approve or reject. */
interface ReviewedRequest {
  id: string;
  userId: string;
  requestHash: string;
  submittedAt: EpochMs;
  decidedAt?: EpochMs;
  rejectReason?: KycRejectReason;
  /** Written by staff and shown to the customer as it is. */
  rejectNote?: string;
}

export interface KycSubmission extends ReviewedRequest {
  state: ReviewState;
  legalName: string;
  birthDate: CalendarDate;
  /** National digits, such as `01012345678`. */
  phone: string;
  bankCode: string;
  bankName: string;
  bankAccountNo: string;
  idPhotoRef: string;
  selfieRef: string;
}

export interface BankAccountChange extends ReviewedRequest {
  state: ReviewState | 'cancelled';
  previousAccount?: BankAccount;
  newAccount: BankAccount;
}

/** Exists while an account is verified. `id` is `getBankAccountId`. */
export interface BankAccountClaim {
  id: string;
  userId: string;
}

/** What staff need, besides the photos, to decide a submission. */
export interface KycCase {
  submission: KycSubmission;
  user: User;
  /** The same customer's other submissions, newest first. */
  otherSubmissions: KycSubmission[];
  /** The bank account is verified for another customer. */
  isBankAccountInUse: boolean;
}
