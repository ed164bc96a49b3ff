import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getSubmittedBankAccount } from '../../../../domain/kyc/submittedBankAccount';
import { Button } from '../../../components/Button';
import { InsetPanel } from '../../../components/Card';
import { StackHeader } from '../../../components/Header';
import { MfaCodeSheet } from '../../../components/mfa/MfaCodeSheet';
import { Notice } from '../../../components/Notice';
import { PageHeading } from '../../../components/PageHeading';
import { ScrollScreen } from '../../../components/Screen';
import { showToast } from '../../../components/ToastHost';
import { UnsavedInputGuard } from '../../../components/UnsavedInputGuard';
import { BankAccountInputs } from './BankAccountInputs';
import { BankAccountRows } from './BankAccountRows';
import { useBankAccountChangeForm } from './useBankAccountChangeForm';

export function BankAccountChangeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    form,
    fieldsToConfirm,
    isRequested,
    openConfirmation,
    closeConfirmation,
    submitChange,
  } = useBankAccountChangeForm();

  // An effect, so that the guard is off before the screen closes.
  useEffect(() => {
    if (isRequested) {
      showToast({ title: t('kyc.bank.requested') });
      navigation.goBack();
    }
  }, [isRequested, navigation, t]);

  return (
    <ScrollScreen
      header={<StackHeader title={t('kyc.bank.change')} />}
      footer={<Button label={t('kyc.continue')} onPress={openConfirmation} />}
    >
      <PageHeading
        title={t('kyc.bank.changeHeading')}
        message={t('kyc.bank.changeMessage')}
      />
      <FormProvider {...form}>
        <BankAccountInputs />
      </FormProvider>
      <Notice icon="clock-outline" message={t('kyc.bank.holdWarning')} />
      <MfaCodeSheet
        isOpen={fieldsToConfirm !== undefined}
        title={t('kyc.bank.confirmTitle')}
        onSubmit={submitChange}
        onClose={closeConfirmation}
      >
        {fieldsToConfirm && (
          <InsetPanel>
            <BankAccountRows {...getSubmittedBankAccount(fieldsToConfirm)} />
          </InsetPanel>
        )}
      </MfaCodeSheet>
      <UnsavedInputGuard
        hasUnsavedInput={form.formState.isDirty && !isRequested}
      />
    </ScrollScreen>
  );
}
