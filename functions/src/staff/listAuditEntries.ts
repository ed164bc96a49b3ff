import { queryAuditLog } from '../../../domain/staff/queries';
import type { CallHandler } from '../core/serverArea';
import { addCustomers, readStaffPage } from './staffPage';

export const listAuditEntries: CallHandler<'listAuditEntries'> = async (
  { cursor, ...filter },
  context,
) => {
  const page = await readStaffPage(context, queryAuditLog(filter), cursor);
  return addCustomers(context, page);
};
