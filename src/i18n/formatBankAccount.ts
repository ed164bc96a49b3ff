import { findBank, type BankAccount } from '../../domain/reference/banks';
import type { Language } from '../../domain/reference/types';
import { getLocalName } from '../hooks/useLanguage';

export function getBankName(bankCode: string, language: Language): string {
  const bank = findBank(bankCode);
  return bank ? getLocalName(bank, language) : bankCode;
}

/** "Shinhan ···· 4821" */
export function formatMaskedBankAccount(
  { bankCode, accountNumber }: BankAccount,
  language: Language,
): string {
  return `${getBankName(bankCode, language)} ···· ${accountNumber.slice(-4)}`;
}
