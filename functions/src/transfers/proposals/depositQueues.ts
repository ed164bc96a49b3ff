import {
  queryPendingProposals,
  queryUnmatchedDeposits,
} from '../../../../domain/transfers/queries';
import type { CallHandler } from '../../core/serverArea';
import { readStaffPage } from '../../staff/staffPage';

export const listUnmatchedDeposits: CallHandler<'listUnmatchedDeposits'> = (
  { cursor },
  context,
) => readStaffPage(context, queryUnmatchedDeposits(), cursor);

export const listDepositProposals: CallHandler<'listDepositProposals'> = (
  { cursor },
  context,
) => readStaffPage(context, queryPendingProposals(), cursor);
