import type { User } from '../../../domain/auth/types';
import { getSubmittedBankAccount } from '../../../domain/kyc/submittedBankAccount';
import type { KycSubmission } from '../../../domain/kyc/types';
import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { setDocument, type TransactionScope } from '../core/transaction';
import { enqueueMail } from '../mail/enqueueMail';
import { readMailLanguage } from '../mail/readMailLanguage';
import {
  assertBankAccountAvailable,
  claimBankAccount,
} from './bankAccountClaims';
import { decideRequest } from './decideRequest';
import { IDENTITY_RESULT_MAIL_TEXT } from './identityResultMailText';

async function verifyUser(
  scope: TransactionScope,
  user: User,
  submission: KycSubmission,
) {
  const bankAccount = getSubmittedBankAccount(submission);
  await assertBankAccountAvailable(scope, user.id, bankAccount);
  claimBankAccount(scope, user.id, bankAccount);
  setDocument(scope, 'users', {
    ...user,
    kycState: 'approved',
    legalName: submission.legalName,
    bankAccount,
  });
}

export const decideKycSubmission: CallHandler<'decideKycSubmission'> = (
  { submissionId, decision },
  context,
) =>
  decideRequest(
    context,
    { collection: 'kycSubmissions', requestId: submissionId, decision },
    async (scope, submission) => {
      const user = await requireDocument(scope, 'users', submission.userId);
      const language = await readMailLanguage(scope, user.id);

      if (decision.state === 'approved') {
        await verifyUser(scope, user, submission);
      } else {
        setDocument(scope, 'users', {
          ...user,
          kycState: 'rejected',
          kycRejectReason: decision.rejectReason,
        });
      }
      enqueueMail(scope, {
        ...IDENTITY_RESULT_MAIL_TEXT[decision.state][language],
        to: user.email,
      });
    },
  );
