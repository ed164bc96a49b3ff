import {
  queryAuditLog,
  queryCustomers,
  queryCustomersByPrefix,
  queryDeletionRequests,
} from '../../../domain/staff/queries';
import { CUSTOMER_GROUPS } from '../../../domain/staff/types';

export default {
  queryCustomers: CUSTOMER_GROUPS.map(queryCustomers),
  queryCustomersByPrefix: [
    queryCustomersByPrefix('email', 'a'),
    queryCustomersByPrefix('legalName', 'A'),
  ],
  queryDeletionRequests: [queryDeletionRequests()],
  queryAuditLog: [
    queryAuditLog({}),
    queryAuditLog({ category: 'identity' }),
    queryAuditLog({ userId: 'user1' }),
    queryAuditLog({ category: 'identity', userId: 'user1' }),
  ],
};
