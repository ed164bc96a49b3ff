import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { mfaCodeRequestSchema } from '../../domain/auth/schemas';
import { RefusalError } from '../../domain/core/RefusalError';
import { Button } from '../components/Button';
import { TextField } from '../components/fields/TextFields';
import { ErrorNotice } from '../components/Notice';
import { useServices, type BackOfficeServices } from '../hooks/useServices';
import { SignInLayout } from './SignInLayout';

async function openSession(
  { auth, callFunction }: BackOfficeServices,
  code: string,
) {
  // Completing an enrolment returns recovery codes, which only the app shows.
  const { step } = await callFunction('getSignInStep', {});
  if (step !== 'code') {
    throw new RefusalError('mfa_not_enrolled');
  }
  const { customToken } = await callFunction('mfaVerify', {
    code,
    deviceName: 'Back office',
  });
  await auth.signInWithCustomToken(customToken);
}

export function MfaCodeForm() {
  const services = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(mfaCodeRequestSchema),
    defaultValues: { mfaCode: '' },
  });
  const verification = useMutation({
    mutationFn: (code: string) => openSession(services, code),
  });

  return (
    <SignInLayout
      title="2-step verification"
      description="Enter the code from your authenticator app."
      onSubmit={handleSubmit(({ mfaCode }) => verification.mutate(mfaCode))}
    >
      <TextField
        control={control}
        name="mfaCode"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ErrorNotice error={verification.error} />
      <Button
        type="submit"
        variant="primary"
        size="large"
        isLoading={verification.isPending}
      >
        Verify
      </Button>
      <Button variant="plain" onClick={() => services.auth.signOut()}>
        Use another account
      </Button>
    </SignInLayout>
  );
}
