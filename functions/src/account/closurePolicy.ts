import type { UserCollection } from '../../../domain/account/queries';
import type { RecordCategory } from '../../../domain/account/retention';
import type { DocumentOf } from '../../../domain/contract';

export interface ClosureRule {
  collection: UserCollection;
  /** Absent for documents that are erased. */
  archiveAs?: RecordCategory;
  /** Selects the documents that stay in `collection`. */
  isExempt?: (record: DocumentOf<UserCollection>) => boolean;
}

/** What closing an account does to its documents. The ledger stays. */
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
  {
    collection: 'payouts',
    archiveAs: 'trade',
    // A return payout is what stops a deposit from being returned twice.
    isExempt: payout => 'kind' in payout && payout.kind === 'deposit_return',
  },
  { collection: 'tradingDays', archiveAs: 'trade' },
  { collection: 'transfers', archiveAs: 'trade' },
  { collection: 'bankAccountChanges', archiveAs: 'identity' },
  { collection: 'enquiries', archiveAs: 'identity' },
  { collection: 'kycSubmissions', archiveAs: 'identity' },
  { collection: 'photos', archiveAs: 'identity' },
];
