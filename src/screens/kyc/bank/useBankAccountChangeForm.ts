import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  bankAccountFieldsSchema,
  type BankAccountFields,
} from '../../../../domain/kyc/schemas';
import { useIdempotentMutation } from '../../../hooks/useCallMutation';
import { showFieldRefusal } from '../showFieldRefusal';

export function useBankAccountChangeForm() {
  const form = useForm<BankAccountFields>({
    resolver: zodResolver(bankAccountFieldsSchema),
    mode: 'onTouched',
    defaultValues: { bankCode: '', bankAccountNo: '' },
  });
  const [fieldsToConfirm, setFieldsToConfirm] = useState<BankAccountFields>();
  const request = useIdempotentMutation('requestBankAccountChange');
  const closeConfirmation = () => setFieldsToConfirm(undefined);

  async function submitChange(mfaCode: string) {
    try {
      await request.mutateAsync({ ...form.getValues(), mfaCode });
    } catch (error) {
      if (!showFieldRefusal(form, error)) {
        throw error;
      }
    }
    closeConfirmation();
  }

  return {
    form,
    fieldsToConfirm,
    isRequested: request.isSuccess,
    openConfirmation: form.handleSubmit(fields => setFieldsToConfirm(fields)),
    closeConfirmation,
    submitChange,
  };
}
