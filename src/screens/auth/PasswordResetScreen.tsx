import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { passwordResetFormSchema } from '../../../domain/auth/formSchemas';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './fields/EmailField';
import { IconHeading } from './IconHeading';
import { SupportLink } from './SupportLink';
import { useCredentialMutation } from './useCredentialMutation';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const form = useForm({
    resolver: zodResolver(passwordResetFormSchema),
    defaultValues: route.params,
  });
  const request = useCredentialMutation((auth, email: string) =>
    auth.sendPasswordReset(email, language),
  );
  const submitForm = form.handleSubmit(({ email }) => request.mutate(email));

  if (request.isSuccess) {
    return (
      <AuthLayout
        heading={
          <IconHeading
            icon="email-check-outline"
            tone="success"
            title={t('auth.reset.sentTitle')}
            message={t('auth.reset.sentMessage', { email: request.variables })}
          />
        }
        primaryAction={
          <Button
            label={t('auth.reset.backToSignIn')}
            onPress={navigation.goBack}
          />
        }
        secondaryAction={
          <Button
            label={t('auth.reset.sendAgain')}
            variant="secondary"
            onPress={request.reset}
          />
        }
        links={<SupportLink />}
      />
    );
  }

  return (
    <FormProvider {...form}>
      <AuthLayout
        heading={
          <IconHeading
            icon="lock-reset"
            title={t('auth.reset.title')}
            message={t('auth.reset.message')}
          />
        }
        primaryAction={
          <>
            <ErrorNotice error={request.error} />
            <Button
              label={t('auth.reset.send')}
              isLoading={request.isPending}
              onPress={submitForm}
            />
          </>
        }
        links={<SupportLink />}
      >
        <EmailField returnKeyType="send" onSubmitEditing={submitForm} />
        <Notice
          tone="neutral"
          icon="clock-outline"
          message={t('auth.reset.hold')}
        />
      </AuthLayout>
    </FormProvider>
  );
}
