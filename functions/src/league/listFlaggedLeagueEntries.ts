import { queryFlaggedEntries } from '../../../domain/league/queries';
import type { CallHandler } from '../core/serverArea';
import { addCustomers, readStaffPage } from '../staff/staffPage';

export const listFlaggedLeagueEntries: CallHandler<
  'listFlaggedLeagueEntries'
> = async ({ reviewState, cursor }, context) =>
  addCustomers(
    context,
    await readStaffPage(context, queryFlaggedEntries(reviewState), cursor),
  );
