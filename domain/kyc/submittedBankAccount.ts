import type { BankAccount } from '../reference/banks';
import type { KycSubmission } from './types';

export function getSubmittedBankAccount({
  bankCode,
  bankAccountNo,
}: Pick<KycSubmission, 'bankCode' | 'bankAccountNo'>): BankAccount {
  return { bankCode, accountNumber: bankAccountNo };
}
