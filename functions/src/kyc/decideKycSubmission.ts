import type { User } from '../../../domain/auth/types';
import { describeRejection } from '../../../domain/kyc/describeRejection';
import { getSubmittedBankAccount } from '../../../domain/kyc/submittedBankAccount';
import type { KycSubmission } from '../../../domain/kyc/types';
import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import {
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import { enqueueMail } from '../mail/enqueueMail';
import { readMailLanguage } from '../mail/readMailLanguage';
import { addNotification } from '../notifications/addNotification';
import { recordStaffAction } from '../staff/auditLog';
import { assertDecidable } from './assertDecidable';
import {
  assertBankAccountAvailable,
  claimBankAccount,
} from './bankAccountClaims';
import { IDENTITY_RESULT_MAIL_TEXT } from './identityResultMailText';

const AUDIT_SUMMARIES = {
  approved: 'Approved an identity submission',
  rejected: 'Rejected an identity submission',
};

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
  runTransaction(context, async scope => {
    const submission = await requireDocument(
      scope,
      'kycSubmissions',
      submissionId,
    );
    assertDecidable(context.caller, submission);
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

    const decidedSubmission = {
      ...submission,
      ...decision,
      decidedAt: scope.now,
    };
    setDocument(scope, 'kycSubmissions', decidedSubmission);
    addNotification(scope, user.id, {
      type: 'identity_result',
      submissionId,
      state: decision.state,
    });
    enqueueMail(scope, {
      ...IDENTITY_RESULT_MAIL_TEXT[decision.state][language],
      to: user.email,
    });
    recordStaffAction(scope, context.caller, {
      category: 'identity',
      summary: AUDIT_SUMMARIES[decision.state],
      userId: user.id,
      recordId: submissionId,
      reason: describeRejection(decidedSubmission),
    });
    return decidedSubmission;
  });
