import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { recoveryFormSchema } from '../../../../domain/auth/formSchemas';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { useCallMutation } from '../../../hooks/useCallMutation';
import { translateError } from '../../../i18n/translateError';
import { AuthLayout } from '../AuthLayout';
import { IconHeading } from '../IconHeading';
import { SupportLink } from '../SupportLink';
import { useDeviceName } from '../useDeviceName';
import { useLeaveSignIn } from '../useLeaveSignIn';
import { useOpenSession } from '../useOpenSession';
import { MfaEnrollmentFlow } from './MfaEnrollmentFlow';

export function MfaRecoveryScreen() {
  const { t } = useTranslation();
  const deviceName = useDeviceName();
  const openSession = useOpenSession();
  const leaveSignIn = useLeaveSignIn();
  const redemption = useCallMutation('redeemRecoveryCode');
  const form = useForm({
    resolver: zodResolver(recoveryFormSchema),
    defaultValues: { recoveryCode: '' },
  });
  const submitForm = form.handleSubmit(({ recoveryCode }) =>
    redemption.mutate({ recoveryCode, deviceName }),
  );

  if (redemption.data) {
    return (
      <MfaEnrollmentFlow
        enrollment={redemption.data}
        confirmCode={openSession}
        onDone={leaveSignIn}
      />
    );
  }
  return (
    <AuthLayout
      heading={
        <IconHeading
          icon="key-outline"
          title={t('auth.recovery.title')}
          message={t('auth.recovery.message')}
        />
      }
      primaryAction={
        <Button
          label={t('auth.continue')}
          isLoading={redemption.isPending}
          onPress={submitForm}
        />
      }
      links={<SupportLink />}
    >
      <FormTextField
        control={form.control}
        name="recoveryCode"
        label={t('auth.recovery.field')}
        error={
          redemption.error ? translateError(t, redemption.error) : undefined
        }
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Notice message={t('auth.recovery.effects')} />
    </AuthLayout>
  );
}
