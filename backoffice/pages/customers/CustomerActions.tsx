import {
  KeyRound,
  LifeBuoy,
  Lock,
  LockOpen,
  type LucideIcon,
} from 'lucide-react';
import { toast } from 'sonner';
import type { User } from '../../../domain/auth/types';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { useStaffAction } from '../../hooks/useStaffAction';

interface CustomerActionButtonProps {
  label: string;
  Icon: LucideIcon;
  description: string;
  /** The action gives access back, so an impostor might be asking for it. */
  requiresOwnerCheck?: boolean;
  onSubmit(reason: string): Promise<unknown>;
}

function CustomerActionButton({
  label,
  Icon,
  requiresOwnerCheck,
  ...dialogProps
}: CustomerActionButtonProps) {
  return (
    <DialogButton label={label} Icon={Icon}>
      {closeDialog => (
        <ReasonDialog
          {...dialogProps}
          title={`${label}?`}
          submitLabel={label}
          onClose={closeDialog}
        >
          {requiresOwnerCheck && (
            <Notice tone="warning">
              First check the person against their verified ID, and say how you
              did in the reason.
            </Notice>
          )}
        </ReasonDialog>
      )}
    </DialogButton>
  );
}

export function CustomerActions({ user }: { user: User }) {
  const { id: userId, email } = user;
  const { auth } = useServices();
  const freeze = useStaffAction('freezeCustomer', 'Account frozen');
  const unfreeze = useStaffAction('unfreezeCustomer', 'Account unfrozen');
  const mfaReset = useStaffAction(
    'resetCustomerMfa',
    '2-step verification reset',
  );
  const recovery = useStaffAction('recoverCustomerSignIn');

  async function recoverSignIn(reason: string) {
    const { language } = await recovery.mutateAsync({ userId, reason });
    await auth.sendPasswordReset(email, language);
    toast.success(`Sign-in recovered. A password link went to ${email}.`);
  }

  return (
    <>
      <CustomerActionButton
        label="Recover sign-in"
        Icon={LifeBuoy}
        description={`Restores ${email} as the sign-in, cancels the current password, signs out every device and sends a link to set a new password. Withdrawals are on hold for 24 hours.`}
        requiresOwnerCheck
        onSubmit={recoverSignIn}
      />
      <CustomerActionButton
        label="Reset 2-step"
        Icon={KeyRound}
        description="Removes the authenticator and recovery codes, and signs out every device. Whoever has the password sets up a new authenticator. Withdrawals are on hold for 24 hours."
        requiresOwnerCheck
        onSubmit={reason => mfaReset.mutateAsync({ userId, reason })}
      />
      {user.frozenAt === undefined ? (
        <CustomerActionButton
          key="freeze"
          label="Freeze account"
          Icon={Lock}
          description="Blocks new orders and withdrawals, and signs out every device. The customer can still sign in, cancel orders and contact support."
          onSubmit={reason => freeze.mutateAsync({ userId, reason })}
        />
      ) : (
        <CustomerActionButton
          key="unfreeze"
          label="Unfreeze account"
          Icon={LockOpen}
          description="The customer can trade and withdraw again at once."
          requiresOwnerCheck
          onSubmit={reason => unfreeze.mutateAsync({ userId, reason })}
        />
      )}
    </>
  );
}
