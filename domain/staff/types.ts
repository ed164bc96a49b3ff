import type { SignInEvent, User } from '../auth/types';
import type { KycSubmission } from '../kyc/types';
import type { Balance } from '../ledger/types';
import type { EpochMs } from '../time/duration';

export const AUDIT_CATEGORIES = [
  'identity',
  'accounts',
  'transfers',
  'markets',
  'monitoring',
  'league',
  'support',
] as const;

export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

export interface StaffAction {
  category: AuditCategory;
  /** English, in the past tense: "Approved a withdrawal of 0.5 BTC". */
  summary: string;
  /** The customer whom the action affects. */
  userId?: string;
  /** The id of the document that the action changed or disclosed. */
  recordId?: string;
  reason?: string;
}

/** Append-only: no code updates or deletes an entry. */
export interface AuditEntry extends StaffAction {
  id: string;
  /** Both staff fields are absent when an administrator ran a script. */
  staffId?: string;
  staffEmail?: string;
  createdAt: EpochMs;
}

/** One page of a back-office list. */
export interface StaffPage<Item> {
  items: Item[];
  /** The `cursor` of the next page; absent on the last page. */
  nextCursor?: string;
}

export type CustomerSummary = Pick<User, 'id' | 'email' | 'legalName'>;

/** `customer` is absent if the item has no user, or the account is closed. */
export type WithCustomer<Item> = Item & { customer?: CustomerSummary };

export const CUSTOMER_GROUPS = ['all', 'frozen', 'staff'] as const;

export type CustomerGroup = (typeof CUSTOMER_GROUPS)[number];

/**
 * The Auth user compared with the account. Whoever has the password can change
 * or delete the Auth user without MFA.
 */
export type SignInStatus =
  | { state: 'intact' | 'disabled' | 'deleted' }
  | { state: 'email_changed'; authEmail?: string };

export interface CustomerProfile {
  user: User;
  signIn: SignInStatus;
  balances: Balance[];
  submissions: KycSubmission[];
  signInEvents: SignInEvent[];
}

/** The lists in which work waits for staff. */
export type QueueName =
  | 'identity'
  | 'bankAccounts'
  | 'deletions'
  | 'withdrawalReviews'
  | 'payouts'
  | 'unmatchedDeposits'
  | 'depositProposals'
  | 'alerts'
  | 'enquiries'
  | 'leagueFlags';
