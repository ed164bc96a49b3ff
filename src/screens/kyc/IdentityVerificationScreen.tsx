import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KycState } from '../../../domain/auth/types';
import { queryLatestKycSubmissions } from '../../../domain/kyc/queries';
import type { KycSubmission } from '../../../domain/kyc/types';
import { ErrorState } from '../../components/ErrorState';
import { StackHeader } from '../../components/Header';
import { RequireSignIn } from '../../components/RequireSignIn';
import { ScrollScreen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useUserQuery } from '../../hooks/useLiveData';
import { IdentityForm } from './form/IdentityForm';
import { IdentityIntro } from './IdentityIntro';
import { IdentityResult } from './IdentityResult';

interface IdentityFlowProps {
  kycState: KycState;
  submission: KycSubmission | undefined;
}

function IdentityFlow({ kycState, submission }: IdentityFlowProps) {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const openForm = () => setIsFormOpen(true);

  if (isFormOpen) {
    return <IdentityForm previousSubmission={submission} />;
  }
  return kycState === 'none' ? (
    <IdentityIntro onStart={openForm} />
  ) : (
    <IdentityResult
      state={kycState}
      submission={submission}
      onResubmit={openForm}
    />
  );
}

export function IdentityVerificationScreen() {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  const submissions = useUserQuery(userId =>
    queryLatestKycSubmissions(userId, 1),
  );

  if (user && submissions.data) {
    const [submission] = submissions.data;
    // The key closes the form when its submission is stored, even if the
    // response to the call was lost.
    return (
      <IdentityFlow
        key={submission?.id}
        kycState={submission?.state ?? user.kycState}
        submission={submission}
      />
    );
  }
  return (
    <ScrollScreen header={<StackHeader title={t('kyc.title')} />}>
      <RequireSignIn
        icon="card-account-details-outline"
        message={t('kyc.signInMessage')}
      >
        {() =>
          submissions.error ? (
            <ErrorState
              error={submissions.error}
              onRetry={submissions.reload}
            />
          ) : (
            <CardsSkeleton />
          )
        }
      </RequireSignIn>
    </ScrollScreen>
  );
}
