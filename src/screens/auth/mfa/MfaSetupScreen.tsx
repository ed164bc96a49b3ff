import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../../components/ErrorState';
import { StackHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { CardsSkeleton } from '../../../components/Skeleton';
import { useCallMutation } from '../../../hooks/useCallMutation';
import { navigationRef } from '../../../navigation/navigationRef';
import type { ScreenProps } from '../../../navigation/routes';
import { useLeaveSignIn } from '../useLeaveSignIn';
import { useOpenSession } from '../useOpenSession';
import { MfaEnrollmentFlow } from './MfaEnrollmentFlow';

export function MfaSetupScreen({ route }: ScreenProps<'MfaSetup'>) {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const leaveSignIn = useLeaveSignIn();
  // Not a query: a refetch would replace a secret that the user has scanned.
  const {
    data: enrollment,
    error,
    mutate: requestSecret,
  } = useCallMutation('mfaEnroll');

  useEffect(() => requestSecret({}), [requestSecret]);

  function finishSetup() {
    leaveSignIn();
    if (route.params?.isNewAccount) {
      navigationRef.navigate('AccountReady');
    }
  }

  if (enrollment) {
    return (
      <MfaEnrollmentFlow
        enrollment={enrollment}
        confirmCode={openSession}
        onDone={finishSetup}
      />
    );
  }
  return (
    <ScrollScreen header={<StackHeader title={t('auth.setup.header')} />}>
      {error ? (
        <ErrorState error={error} onRetry={() => requestSecret({})} />
      ) : (
        <CardsSkeleton />
      )}
    </ScrollScreen>
  );
}
