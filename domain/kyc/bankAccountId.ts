import type { BankAccount } from '../reference/banks';

/** The document id of the account in `bankAccountClaims`. */
export function getBankAccountId({
  bankCode,
  accountNumber,
}: BankAccount): string {
  return `${bankCode}_${accountNumber}`;
}
