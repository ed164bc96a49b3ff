import { RefusalError } from '../../../domain/core/RefusalError';
import { getBankAccountId } from '../../../domain/kyc/bankAccountId';
import type { BankAccountChange } from '../../../domain/kyc/types';
import { prepareSecurityMail } from '../auth/securityMail';
import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import {
  deleteDocument,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import {
  assertBankAccountAvailable,
  claimBankAccount,
} from './bankAccountClaims';
import { decideRequest } from './decideRequest';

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
  decideRequest(
    context,
    { collection: 'bankAccountChanges', requestId: changeId, decision },
    async (scope, change) => {
      if (decision.state === 'approved') {
        await replaceBankAccount(scope, change);
      }
    },
  );
