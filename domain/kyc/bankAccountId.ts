import type { BankAccount } from '../reference/banks';

/** The document id of the account in `bankAccountClaims`. */
export function getBankAccountId({
  bankCode,
  accountNumber,
}: BankAccount): string {
  return `${bankCode}_${accountNumber}`;
}

export function isSameBankAccount(
  account: BankAccount,
  otherAccount: BankAccount | undefined,
): boolean {
  return (
    account.bankCode === otherAccount?.bankCode &&
    account.accountNumber === otherAccount.accountNumber
  );
}
