import { RefusalError } from '../../../domain/core/RefusalError';
import { isSameBankAccount } from '../../../domain/kyc/bankAccountId';
import { queryLatestBankAccountChange } from '../../../domain/kyc/queries';
import { getSubmittedBankAccount } from '../../../domain/kyc/submittedBankAccount';
import type { BankAccountChange } from '../../../domain/kyc/types';
import type { BankAccount } from '../../../domain/reference/banks';
import { prepareSecurityMail } from '../auth/securityMail';
import { verifyActionCode } from '../auth/verifyActionCode';
import { readQuery, type ReadScope } from '../core/firestore';
import {
  deriveDocumentId,
  hashRequest,
  readFirstResult,
} from '../core/idempotency';
import { requireVerifiedUser } from '../core/requireVerifiedUser';
import type { CallHandler } from '../core/serverArea';
import { createDocument, runTransaction } from '../core/transaction';
import { assertBankAccountAvailable } from './bankAccountClaims';

/** Refuses unless the user may request `newAccount` now. */
async function requireEligibleUser(
  scope: ReadScope,
  userId: string,
  newAccount: BankAccount,
) {
  const user = await requireVerifiedUser(scope, userId);
  if (isSameBankAccount(newAccount, user.bankAccount)) {
    throw new RefusalError('bank_account_unchanged', {
      field: 'bankAccountNo',
    });
  }
  const [latestChange] = await readQuery(
    scope,
    queryLatestBankAccountChange(userId),
  );
  if (latestChange?.state === 'pending') {
    throw new RefusalError('bank_account_change_pending');
  }
  await assertBankAccountAvailable(scope, userId, newAccount);
  return user;
}

export const requestBankAccountChange: CallHandler<
  'requestBankAccountChange'
> = async (request, context) => {
  const { userId } = context.caller;
  const changeId = deriveDocumentId('bank', userId, request.idempotencyKey);
  const newAccount = getSubmittedBankAccount(request);

  const readStoredChange = (scope: ReadScope) =>
    readFirstResult(scope, 'bankAccountChanges', changeId, request);

  const firstResult = await readStoredChange(context);
  if (firstResult) {
    return firstResult;
  }
  // Checked here too, so that a refused request does not use up the code.
  await requireEligibleUser(context, userId, newAccount);
  await verifyActionCode(context, request.mfaCode);

  return runTransaction(context, async scope => {
    const concurrentResult = await readStoredChange(scope);
    if (concurrentResult) {
      return concurrentResult;
    }
    const user = await requireEligibleUser(scope, userId, newAccount);
    const sendSecurityMail = await prepareSecurityMail(scope, user);
    const change: BankAccountChange = {
      id: changeId,
      userId,
      previousAccount: user.bankAccount,
      newAccount,
      state: 'pending',
      requestHash: hashRequest(request),
      submittedAt: scope.now,
    };
    createDocument(scope, 'bankAccountChanges', change);
    sendSecurityMail({
      type: 'bank_account_change_requested',
      deviceName: context.caller.session.deviceName,
    });
    return change;
  });
};
