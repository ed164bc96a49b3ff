import type { UserCollection } from '../../../domain/account/queries';
import type { RecordCategory } from '../../../domain/account/retention';

export interface ClosureRule {
  collection: UserCollection;
  /** Absent for documents that are erased. */
  archiveAs?: RecordCategory;
}

/** What closing an account does to its documents. Ledger and payouts stay. */
export const CLOSURE_POLICY: ClosureRule[] = [
  { collection: 'addressBook' },
  { collection: 'bankAccountClaims' },
  { collection: 'depositRoutes' },
  { collection: 'deviceTokens' },
  { collection: 'mfaLockouts' },
  { collection: 'notifications' },
  { collection: 'portfolioHistories' },
  { collection: 'priceAlerts' },
  { collection: 'sessions' },
  { collection: 'signInEvents' },
  { collection: 'fills', archiveAs: 'trade' },
  { collection: 'orders', archiveAs: 'trade' },
  { collection: 'tradingDays', archiveAs: 'trade' },
  { collection: 'transfers', archiveAs: 'trade' },
  { collection: 'bankAccountChanges', archiveAs: 'identity' },
  { collection: 'enquiries', archiveAs: 'identity' },
  { collection: 'kycSubmissions', archiveAs: 'identity' },
  { collection: 'photos', archiveAs: 'identity' },
];
