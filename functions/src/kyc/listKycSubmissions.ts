import { queryKycQueue } from '../../../domain/kyc/queries';
import type { CallHandler } from '../core/serverArea';
import { addCustomers, readStaffPage } from '../staff/staffPage';

export const listKycSubmissions: CallHandler<'listKycSubmissions'> = async (
  { state, cursor },
  context,
) => {
  const page = await readStaffPage(context, queryKycQueue(state), cursor);
  return addCustomers(context, page);
};
