import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { emailSchema } from '../../domain/auth/schemas';
import { Button } from '../components/Button';
import { TextField } from '../components/fields/TextFields';
import { ErrorNotice } from '../components/Notice';
import { useServices } from '../hooks/useServices';
import { SignInLayout } from './SignInLayout';
import { dismissSignOutNotice } from './signOutNotice';

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'password_required'),
});

export function PasswordForm() {
  const { auth } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useMutation({
    mutationFn: ({ email, password }: z.output<typeof credentialsSchema>) =>
      auth.signInWithPassword(email, password),
    onSuccess: dismissSignOutNotice,
  });

  return (
    <SignInLayout
      title="Naru back office"
      description="Sign in with your staff account."
      onSubmit={handleSubmit(credentials => signIn.mutate(credentials))}
    >
      <TextField
        control={control}
        name="email"
        label="E-mail"
        type="email"
        autoComplete="username"
        autoFocus
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        type="password"
        autoComplete="current-password"
      />
      <ErrorNotice error={signIn.error} />
      <Button
        type="submit"
        variant="primary"
        size="large"
        isLoading={signIn.isPending}
      >
        Sign in
      </Button>
    </SignInLayout>
  );
}
