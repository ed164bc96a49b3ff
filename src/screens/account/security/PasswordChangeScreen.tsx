import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newPasswordFormSchema } from '../../../../domain/auth/formSchemas';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Header';
import { MfaCodeSheet } from '../../../components/mfa/MfaCodeSheet';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/Screen';
import { showToast } from '../../../components/ToastHost';
import { UnsavedInputGuard } from '../../../components/UnsavedInputGuard';
import { useCallFunction } from '../../../hooks/useCallFunction';
import { useServices } from '../../../hooks/useServices';
import { NewPasswordFields } from '../../auth/fields/NewPasswordFields';

function usePasswordChange() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useServices();
  const callFunction = useCallFunction();
  const [step, setStep] = useState<'form' | 'code' | 'done'>('form');
  const form = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: { password: '', passwordConfirmation: '' },
  });

  // Leaves in an effect, once the unsaved-input guard has been lifted.
  useEffect(() => {
    if (step === 'done') {
      navigation.goBack();
    }
  }, [step, navigation]);

  async function changePassword(mfaCode: string) {
    const newPassword = form.getValues('password');
    const { customToken } = await callFunction('changePassword', {
      newPassword,
      mfaCode,
    });
    await auth.signInWithCustomToken(customToken);
    showToast({ title: t('account.password.changed') });
    setStep('done');
  }

  return { form, step, setStep, changePassword };
}

export function PasswordChangeScreen() {
  const { t } = useTranslation();
  const { form, step, setStep, changePassword } = usePasswordChange();
  return (
    <ScrollScreen
      header={<StackHeader title={t('account.password.title')} />}
      footer={
        <Button
          label={t('auth.continue')}
          onPress={form.handleSubmit(() => setStep('code'))}
        />
      }
    >
      <FormProvider {...form}>
        <NewPasswordFields label={t('account.password.field')} />
      </FormProvider>
      <Notice icon="clock-outline" message={t('account.password.effects')} />
      <MfaCodeSheet
        isOpen={step === 'code'}
        title={t('account.password.codeTitle')}
        onSubmit={changePassword}
        onClose={() => setStep('form')}
      />
      <UnsavedInputGuard
        hasUnsavedInput={form.formState.isDirty && step !== 'done'}
      />
    </ScrollScreen>
  );
}
