import type { QueryFilter, QuerySpec } from '../core/query';
import type { AuditCategory, CustomerGroup } from './types';

const MAX_SEARCH_RESULTS = 25;

/** Sorts after every character of an e-mail address or a legal name. */
const PREFIX_UPPER_BOUND = '\uf8ff';

const CUSTOMER_GROUP_QUERIES: Record<CustomerGroup, QuerySpec<'users'>> = {
  all: { collection: 'users', orderBy: [['createdAt', 'desc']] },
  // Sorting by a field leaves out the documents that lack it.
  frozen: { collection: 'users', orderBy: [['frozenAt', 'desc']] },
  staff: { collection: 'users', filters: [['role', '==', 'staff']] },
};

export function queryCustomers(group: CustomerGroup): QuerySpec<'users'> {
  return CUSTOMER_GROUP_QUERIES[group];
}

export function queryCustomersByPrefix(
  field: 'email' | 'legalName',
  prefix: string,
): QuerySpec<'users'> {
  return {
    collection: 'users',
    filters: [
      [field, '>=', prefix],
      [field, '<', prefix + PREFIX_UPPER_BOUND],
    ],
    orderBy: [[field, 'asc']],
    limit: MAX_SEARCH_RESULTS,
  };
}

export function queryDeletionRequests(): QuerySpec<'users'> {
  return { collection: 'users', orderBy: [['deletionRequestedAt', 'asc']] };
}

export function queryAuditLog({
  category,
  userId,
}: {
  category?: AuditCategory;
  userId?: string;
}): QuerySpec<'auditLog'> {
  const filters: QueryFilter<'auditLog'>[] = [];
  if (category) {
    filters.push(['category', '==', category]);
  }
  if (userId) {
    filters.push(['userId', '==', userId]);
  }
  return { collection: 'auditLog', filters, orderBy: [['createdAt', 'desc']] };
}
