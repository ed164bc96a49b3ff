import { randomUUID } from 'node:crypto';
import type { BankAccountChange } from '../../domain/kyc/types';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { getDocumentRef } from '../../functions/src/core/firestore';
import type { DevAccount } from '../accounts/createAccount';

/** Stores a pending change, unless `fields` says otherwise. */
export async function createBankAccountChange(
  { firestore, clock }: ServerDependencies,
  { userId, bankAccount }: DevAccount,
  fields: Partial<BankAccountChange> = {},
): Promise<BankAccountChange> {
  const id = randomUUID();
  const change: BankAccountChange = {
    id,
    userId,
    previousAccount: bankAccount,
    newAccount: { bankCode: '092', accountNumber: '100000005678' },
    state: 'pending',
    requestHash: id,
    submittedAt: clock.now(),
    ...fields,
  };
  await getDocumentRef(firestore, 'bankAccountChanges', id).set(change);
  return change;
}
