import type { staffContract } from '../../../domain/staff/contract';
import type { ServerArea } from '../core/serverArea';
import { closeCustomerAccount } from './closeCustomerAccount';
import { freezeCustomer } from './freezeCustomer';
import { getCustomer } from './getCustomer';
import { getQueueCounts } from './getQueueCounts';
import { listAuditEntries } from './listAuditEntries';
import { listCustomers } from './listCustomers';
import { listDeletionRequests } from './listDeletionRequests';
import { recoverCustomerSignIn } from './recoverCustomerSignIn';
import { resetCustomerMfa } from './resetCustomerMfa';
import { unfreezeCustomer } from './unfreezeCustomer';

export const staffArea: ServerArea<typeof staffContract> = {
  createHandlers: () => ({
    getSignedInStaff: async (_, { caller }) => caller.user,
    getQueueCounts,
    listCustomers,
    getCustomer,
    freezeCustomer,
    unfreezeCustomer,
    resetCustomerMfa,
    recoverCustomerSignIn,
    listDeletionRequests,
    closeCustomerAccount,
    listAuditEntries,
  }),
  // Archiving a long trade history takes more than the default 60 s.
  callableOptions: {
    closeCustomerAccount: { memory: '1GiB', timeoutSeconds: 1800 },
  },
};
