import { useTranslation } from 'react-i18next';
import type { BankAccount } from '../../../../domain/reference/banks';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { useLanguage } from '../../../hooks/useLanguage';
import { getBankName } from '../../../i18n/formatBankAccount';

export function BankAccountRows({ bankCode, accountNumber }: BankAccount) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <KeyValueRow
        label={t('kyc.details.bank')}
        value={getBankName(bankCode, language)}
      />
      <KeyValueRow
        label={t('kyc.details.accountNumber')}
        value={accountNumber}
      />
    </>
  );
}
