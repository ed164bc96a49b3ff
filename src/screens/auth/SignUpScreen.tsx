import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { signUpFormSchema } from '../../../domain/auth/formSchemas';
import type { RefusalError } from '../../../domain/core/RefusalError';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { UnsavedInputGuard } from '../../components/UnsavedInputGuard';
import { useCallFunction } from '../../hooks/useCallFunction';
import { useLanguage } from '../../hooks/useLanguage';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { AuthLayout } from './AuthLayout';
import { ConsentField } from './fields/ConsentField';
import { EmailField } from './fields/EmailField';
import { NewPasswordFields } from './fields/NewPasswordFields';
import { IconHeading } from './IconHeading';
import { useCredentialMutation } from './useCredentialMutation';

function useSignUp() {
  const navigation = useStackNavigation();
  const callFunction = useCallFunction();
  const language = useLanguage();
  const form = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: {
      email: '',
      password: '',
      passwordConfirmation: '',
      hasConsented: false,
    },
  });

  const request = useCredentialMutation(
    async (auth, { email, password }: z.output<typeof signUpFormSchema>) => {
      await auth.signUp(email, password);
      try {
        await callFunction('registerUser', { hasConsented: true, language });
        navigation.replace('MfaSetup', { isNewAccount: true });
      } catch {
        // The Auth user exists now, so only this second step can be retried.
        navigation.replace('Consent');
      }
    },
  );

  function showEmailError({ code }: RefusalError) {
    if (code === 'email_in_use') {
      form.setError('email', { message: code }, { shouldFocus: true });
    }
  }

  return {
    form,
    isPending: request.isPending,
    formError:
      request.error?.code === 'email_in_use' ? undefined : request.error,
    submitForm: form.handleSubmit(values =>
      request.mutate(values, { onError: showEmailError }),
    ),
  };
}

export function SignUpScreen() {
  const { t } = useTranslation();
  const { form, isPending, formError, submitForm } = useSignUp();
  return (
    <FormProvider {...form}>
      <AuthLayout
        heading={
          <IconHeading
            icon="account-plus-outline"
            title={t('auth.signUp.title')}
            message={t('auth.signUp.message')}
          />
        }
        primaryAction={
          <>
            <ErrorNotice error={formError} />
            <Button
              label={t('auth.createAccount')}
              isLoading={isPending}
              onPress={submitForm}
            />
          </>
        }
      >
        <EmailField
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordFields label={t('auth.password')} />
        <ConsentField />
      </AuthLayout>
      <UnsavedInputGuard
        hasUnsavedInput={form.formState.isDirty && !isPending}
      />
    </FormProvider>
  );
}
