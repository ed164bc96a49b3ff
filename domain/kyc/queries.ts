import type { QuerySpec } from '../core/query';
import type { ReviewState } from './types';

/** Staff take the longest-waiting request first, and look up recent ones. */
function getQueueDirection(state: ReviewState) {
  return state === 'pending' ? 'asc' : 'desc';
}

export function queryKycQueue(state: ReviewState): QuerySpec<'kycSubmissions'> {
  return {
    collection: 'kycSubmissions',
    filters: [['state', '==', state]],
    orderBy: [['submittedAt', getQueueDirection(state)]],
  };
}

export function queryLatestKycSubmissions(
  userId: string,
  limit = 10,
): QuerySpec<'kycSubmissions'> {
  return {
    collection: 'kycSubmissions',
    filters: [['userId', '==', userId]],
    orderBy: [['submittedAt', 'desc']],
    limit,
  };
}

export function queryBankAccountChangeQueue(
  state: ReviewState,
): QuerySpec<'bankAccountChanges'> {
  return {
    collection: 'bankAccountChanges',
    filters: [['state', '==', state]],
    orderBy: [['submittedAt', getQueueDirection(state)]],
  };
}

export function queryLatestBankAccountChange(
  userId: string,
): QuerySpec<'bankAccountChanges'> {
  return {
    collection: 'bankAccountChanges',
    filters: [['userId', '==', userId]],
    orderBy: [['submittedAt', 'desc']],
    limit: 1,
  };
}
