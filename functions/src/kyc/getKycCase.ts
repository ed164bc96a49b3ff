import { queryLatestKycSubmissions } from '../../../domain/kyc/queries';
import { getSubmittedBankAccount } from '../../../domain/kyc/submittedBankAccount';
import { readQuery, requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { isClaimedByAnotherUser } from './bankAccountClaims';

export const getKycCase: CallHandler<'getKycCase'> = async (
  { submissionId },
  context,
) => {
  const submission = await requireDocument(
    context,
    'kycSubmissions',
    submissionId,
  );
  const { userId } = submission;
  const [user, submissions, isBankAccountInUse] = await Promise.all([
    requireDocument(context, 'users', userId),
    readQuery(context, queryLatestKycSubmissions(userId)),
    isClaimedByAnotherUser(
      context,
      userId,
      getSubmittedBankAccount(submission),
    ),
  ]);
  return {
    submission,
    user,
    otherSubmissions: submissions.filter(other => other.id !== submissionId),
    isBankAccountInUse,
  };
};
