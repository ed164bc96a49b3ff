import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BankAccountFields } from '../../../../domain/kyc/schemas';
import { BANKS } from '../../../../domain/reference/banks';
import { FormTextField } from '../../../components/FormTextField';
import { IconDisc } from '../../../components/IconDisc';
import { SelectField } from '../../../components/SelectField';
import { getLocalName, useLanguage } from '../../../hooks/useLanguage';
import { translateFieldError } from '../../../i18n/translateError';

/** The bank and account number fields of the enclosing `FormProvider`. */
export function BankAccountInputs() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, getFieldState } = useFormContext<BankAccountFields>();
  const { field, fieldState } = useController({ control, name: 'bankCode' });
  const bankOptions = BANKS.map(bank => ({
    value: bank.code,
    label: getLocalName(bank, language),
    leading: <IconDisc name="bank-outline" size={36} />,
    keywords: [bank.name, bank.koreanName, bank.code],
  }));

  return (
    <>
      <SelectField
        label={t('kyc.details.bank')}
        icon="bank-outline"
        options={bankOptions}
        searchPlaceholder={t('kyc.details.searchBanks')}
        value={field.value}
        onChange={field.onChange}
        error={translateFieldError(t, fieldState.error)}
      />
      <FormTextField
        control={control}
        name="bankAccountNo"
        label={t('kyc.details.accountNumber')}
        icon="pound"
        hint={t('kyc.details.accountHint')}
        inputMode="numeric"
        autoComplete="off"
        // Scrolls to a refusal that the server gave on a later step.
        autoFocus={getFieldState('bankAccountNo').invalid}
      />
    </>
  );
}
