import type { BankAccount } from '../reference/banks';

/** The document id of the account in `bankAccountClaims`. */
export function getBankAccountId({
  bankCode,
  accountNumber,
}: BankAccount): string {
  return `${bankCode}_${accountNumber}`;
}

export function isSameBankAccount(a?: BankAccount, b?: BankAccount): boolean {
  return a?.bankCode === b?.bankCode && a?.accountNumber === b?.accountNumber;
}
