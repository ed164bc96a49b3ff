import type { QuerySpec } from '../core/query';
import type { EnquiryState } from './types';

/** Newest first. */
export function queryUserEnquiries(
  userId: string,
  limit?: number,
): QuerySpec<'enquiries'> {
  return {
    collection: 'enquiries',
    filters: [['userId', '==', userId]],
    orderBy: [['createdAt', 'desc']],
    limit,
  };
}

/** Open enquiries come oldest first; the others newest first. */
export function queryEnquiryQueue(state: EnquiryState): QuerySpec<'enquiries'> {
  return {
    collection: 'enquiries',
    filters: [['state', '==', state]],
    orderBy: [['createdAt', state === 'open' ? 'asc' : 'desc']],
  };
}
