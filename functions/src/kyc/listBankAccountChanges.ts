import { queryBankAccountChangeQueue } from '../../../domain/kyc/queries';
import type { CallHandler } from '../core/serverArea';
import { addCustomers, readStaffPage } from '../staff/staffPage';

export const listBankAccountChanges: CallHandler<
  'listBankAccountChanges'
> = async ({ state, cursor }, context) => {
  const query = queryBankAccountChangeQueue(state);
  return addCustomers(context, await readStaffPage(context, query, cursor));
};
