import { RefusalError } from '../../../domain/core/RefusalError';
import { getBankAccountId } from '../../../domain/kyc/bankAccountId';
import { describeRejection } from '../../../domain/kyc/describeRejection';
import type { BankAccountChange } from '../../../domain/kyc/types';
import { prepareSecurityMail } from '../auth/securityMail';
import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import {
  deleteDocument,
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import { addNotification } from '../notifications/addNotification';
import { recordStaffAction } from '../staff/auditLog';
import { assertDecidable } from './assertDecidable';
import {
  assertBankAccountAvailable,
  claimBankAccount,
} from './bankAccountClaims';

const AUDIT_SUMMARIES = {
  approved: 'Approved a change of bank account',
  rejected: 'Rejected a change of bank account',
};

async function replaceBankAccount(
  scope: TransactionScope,
  { userId, newAccount }: BankAccountChange,
) {
  const user = await requireDocument(scope, 'users', userId);
  // A freeze after the request suggests that someone else made the request.
  if (user.frozenAt !== undefined) {
    throw new RefusalError('bank_change_customer_frozen');
  }
  await assertBankAccountAvailable(scope, userId, newAccount);
  const sendSecurityMail = await prepareSecurityMail(scope, user);

  if (user.bankAccount) {
    const previousClaimId = getBankAccountId(user.bankAccount);
    deleteDocument(scope, 'bankAccountClaims', previousClaimId);
  }
  claimBankAccount(scope, userId, newAccount);
  setDocument(scope, 'users', {
    ...user,
    bankAccount: newAccount,
    bankAccountChangedAt: scope.now,
  });
  sendSecurityMail({ type: 'bank_account_changed' });
}

export const decideBankAccountChange: CallHandler<'decideBankAccountChange'> = (
  { changeId, decision },
  context,
) =>
  runTransaction(context, async scope => {
    const change = await requireDocument(scope, 'bankAccountChanges', changeId);
    assertDecidable(context.caller, change);
    if (decision.state === 'approved') {
      await replaceBankAccount(scope, change);
    }

    const decidedChange = { ...change, ...decision, decidedAt: scope.now };
    setDocument(scope, 'bankAccountChanges', decidedChange);
    addNotification(scope, change.userId, {
      type: 'bank_account_result',
      submissionId: changeId,
      state: decision.state,
    });
    recordStaffAction(scope, context.caller, {
      category: 'identity',
      summary: AUDIT_SUMMARIES[decision.state],
      userId: change.userId,
      recordId: changeId,
      reason: describeRejection(decidedChange),
    });
    return decidedChange;
  });
