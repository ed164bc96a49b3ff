import type { ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IdentityDetails } from '../../../../domain/kyc/schemas';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { PageHeading } from '../../../components/PageHeading';
import { ScrollScreen } from '../../../components/Screen';
import { BankAccountInputs } from '../bank/BankAccountInputs';
import { BirthDateField } from './BirthDateField';

interface DetailsStepProps {
  header: ReactNode;
  form: UseFormReturn<IdentityDetails>;
  onContinue: () => void;
}

export function DetailsStep({ header, form, onContinue }: DetailsStepProps) {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      gap={12}
      header={header}
      footer={<Button label={t('kyc.continue')} onPress={onContinue} />}
    >
      <PageHeading
        title={t('kyc.details.heading')}
        message={t('kyc.details.message')}
      />
      <FormTextField
        control={form.control}
        name="legalName"
        label={t('kyc.details.legalName')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField control={form.control} />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('kyc.details.phone')}
        icon="cellphone"
        placeholder="010-1234-5678"
        inputMode="tel"
        autoComplete="tel"
      />
      <FormProvider {...form}>
        <BankAccountInputs />
      </FormProvider>
    </ScrollScreen>
  );
}
