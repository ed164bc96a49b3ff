import {
  queryBankAccountChangeQueue,
  queryKycQueue,
} from '../../../domain/kyc/queries';
import { queryFlaggedEntries } from '../../../domain/league/queries';
import { queryAlerts } from '../../../domain/monitoring/queries';
import { queryDeletionRequests } from '../../../domain/staff/queries';
import type { QueueName } from '../../../domain/staff/types';
import { queryEnquiryQueue } from '../../../domain/support/queries';
import {
  queryPayouts,
  queryPendingProposals,
  queryUnmatchedDeposits,
  queryWithdrawalReviews,
} from '../../../domain/transfers/queries';
import { countQuery } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';

export const getQueueCounts: CallHandler<'getQueueCounts'> = async (
  _,
  context,
) => {
  const pendingCounts: Record<QueueName, Promise<number>> = {
    identity: countQuery(context, queryKycQueue('pending')),
    bankAccounts: countQuery(context, queryBankAccountChangeQueue('pending')),
    deletions: countQuery(context, queryDeletionRequests()),
    withdrawalReviews: countQuery(context, queryWithdrawalReviews()),
    payouts: countQuery(context, queryPayouts('open')),
    unmatchedDeposits: countQuery(context, queryUnmatchedDeposits()),
    depositProposals: countQuery(context, queryPendingProposals()),
    alerts: countQuery(context, queryAlerts('open')),
    enquiries: countQuery(context, queryEnquiryQueue('open')),
    leagueFlags: countQuery(context, queryFlaggedEntries('pending')),
  };
  const entries = Object.entries(pendingCounts).map(
    async ([queueName, count]) => [queueName, await count],
  );
  return Object.fromEntries(await Promise.all(entries));
};
