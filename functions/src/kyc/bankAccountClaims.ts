import { RefusalError } from '../../../domain/core/RefusalError';
import { getBankAccountId } from '../../../domain/kyc/bankAccountId';
import type { BankAccount } from '../../../domain/reference/banks';
import { readDocument, type ReadScope } from '../core/firestore';
import { setDocument, type TransactionScope } from '../core/transaction';

/** Returns the id of the user for whom `bankAccount` is verified. */
export async function findBankAccountOwnerId(
  scope: ReadScope,
  bankAccount: BankAccount,
): Promise<string | undefined> {
  const claimId = getBankAccountId(bankAccount);
  return (await readDocument(scope, 'bankAccountClaims', claimId))?.userId;
}

export async function isClaimedByAnotherUser(
  scope: ReadScope,
  userId: string,
  bankAccount: BankAccount,
): Promise<boolean> {
  const ownerId = await findBankAccountOwnerId(scope, bankAccount);
  return ownerId !== undefined && ownerId !== userId;
}

export async function assertBankAccountAvailable(
  scope: ReadScope,
  userId: string,
  bankAccount: BankAccount,
): Promise<void> {
  if (await isClaimedByAnotherUser(scope, userId, bankAccount)) {
    throw new RefusalError('bank_account_in_use', { field: 'bankAccountNo' });
  }
}

/** Call `assertBankAccountAvailable` first, in the same transaction. */
export function claimBankAccount(
  scope: TransactionScope,
  userId: string,
  bankAccount: BankAccount,
): void {
  setDocument(scope, 'bankAccountClaims', {
    id: getBankAccountId(bankAccount),
    userId,
  });
}
