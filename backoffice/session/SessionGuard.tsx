import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { ErrorNotice } from '../components/Notice';
import { useSignedInStaff } from '../hooks/useSignedInStaff';
import { MfaCodeForm } from './MfaCodeForm';
import { PasswordForm } from './PasswordForm';
import { SessionQueryProvider } from './SessionQueryProvider';
import { SignInLayout, SessionLoadingPage } from './SignInLayout';
import { useIdentity } from './useIdentity';
import { useIdleSignOut } from './useIdleSignOut';
import { useSignOut } from './useSignOut';

function StaffRoleGuard({ children }: { children: ReactNode }) {
  const staff = useSignedInStaff();
  const signOut = useSignOut();
  useIdleSignOut();

  if (staff.error) {
    return (
      <SignInLayout title="The back office cannot open">
        <ErrorNotice error={staff.error} />
        <Button variant="primary" size="large" onClick={() => staff.refetch()}>
          Try again
        </Button>
        <Button
          variant="plain"
          isLoading={signOut.isPending}
          onClick={() => signOut.mutate()}
        >
          Sign out
        </Button>
      </SignInLayout>
    );
  }
  return staff.data ? children : <SessionLoadingPage />;
}

/** Shows `children` to staff with an MFA session, and sign-in to the rest. */
export function SessionGuard({ children }: { children: ReactNode }) {
  const { isRestoring, identity } = useIdentity();
  if (isRestoring) {
    return <SessionLoadingPage />;
  }
  const signInForm = identity ? <MfaCodeForm /> : <PasswordForm />;
  return (
    <SessionQueryProvider key={identity?.sessionId}>
      {identity?.sessionId ? (
        <StaffRoleGuard>{children}</StaffRoleGuard>
      ) : (
        signInForm
      )}
    </SessionQueryProvider>
  );
}
