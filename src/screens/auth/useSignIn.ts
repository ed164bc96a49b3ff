import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';
import { signInFormSchema } from '../../../domain/auth/formSchemas';
import type { EpochMs } from '../../../domain/time/duration';
import { useCallFunction } from '../../hooks/useCallFunction';
import { useCredentialMutation } from './useCredentialMutation';

const ROUTE_BY_STEP = {
  consent: 'Consent',
  enrollment: 'MfaSetup',
  recovery_code: 'MfaRecovery',
} as const;

export function useSignIn() {
  const navigation = useNavigation();
  const callFunction = useCallFunction();
  const [codePrompt, setCodePrompt] = useState<{ lockedUntil?: EpochMs }>();
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });

  const request = useCredentialMutation(
    async (auth, { email, password }: z.output<typeof signInFormSchema>) => {
      await auth.signInWithPassword(email, password);
      const { step, lockedUntil } = await callFunction('getSignInStep', {});
      if (step === 'code') {
        setCodePrompt({ lockedUntil });
      } else {
        navigation.navigate(ROUTE_BY_STEP[step]);
      }
    },
  );

  function openPasswordReset() {
    request.reset();
    form.resetField('password');
    navigation.navigate('PasswordReset', { email: form.getValues('email') });
  }

  return {
    form,
    request,
    submitForm: form.handleSubmit(values => request.mutate(values)),
    openPasswordReset,
    codePrompt,
    closeCodePrompt: () => setCodePrompt(undefined),
  };
}
