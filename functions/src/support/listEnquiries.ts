import { queryEnquiryQueue } from '../../../domain/support/queries';
import type { CallHandler } from '../core/serverArea';
import { addCustomers, readStaffPage } from '../staff/staffPage';

export const listEnquiries: CallHandler<'listEnquiries'> = async (
  { state, cursor },
  context,
) =>
  addCustomers(
    context,
    await readStaffPage(context, queryEnquiryQueue(state), cursor),
  );
