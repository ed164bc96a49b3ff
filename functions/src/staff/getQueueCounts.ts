import type { CollectionName } from '../../../domain/contract';
import type { QuerySpec } from '../../../domain/core/query';
import {
  queryBankAccountChangeQueue,
  queryKycQueue,
} from '../../../domain/kyc/queries';
import { queryFlaggedEntries } from '../../../domain/league/queries';
import { queryDeletionRequests } from '../../../domain/staff/queries';
import { queryEnquiryQueue } from '../../../domain/support/queries';
import { buildQuery } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';

export const getQueueCounts: CallHandler<'getQueueCounts'> = async (
  _,
  { firestore },
) => {
  const countQuery = async <Name extends CollectionName>(
    spec: QuerySpec<Name>,
  ) => (await buildQuery(firestore, spec).count().get()).data().count;

  const [identity, bankAccounts, deletions, enquiries, leagueFlags] =
    await Promise.all([
      countQuery(queryKycQueue('pending')),
      countQuery(queryBankAccountChangeQueue('pending')),
      countQuery(queryDeletionRequests()),
      countQuery(queryEnquiryQueue('open')),
      countQuery(queryFlaggedEntries('pending')),
    ]);
  return { identity, bankAccounts, deletions, enquiries, leagueFlags };
};
