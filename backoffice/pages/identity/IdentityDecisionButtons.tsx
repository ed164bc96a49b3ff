import { Check, X } from 'lucide-react';
import { useNavigate } from 'react-router';
import { toast } from 'sonner';
import type { ReviewDecision } from '../../../domain/kyc/decisionSchemas';
import { KYC_REJECT_REASONS, type KycCase } from '../../../domain/kyc/types';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { useStaffAction } from '../../hooks/useStaffAction';
import { RejectionDialog } from './RejectionDialog';

export function IdentityDecisionButtons({
  submission,
  isBankAccountInUse,
}: KycCase) {
  const navigate = useNavigate();
  const decideAction = useStaffAction('decideKycSubmission');

  async function submitDecision(decision: ReviewDecision) {
    await decideAction.mutateAsync({ submissionId: submission.id, decision });
    toast.success(`${submission.legalName} was ${decision.state}`);
    await navigate('/identity');
  }

  return (
    <>
      <DialogButton label="Reject" Icon={X}>
        {closeDialog => (
          <RejectionDialog
            title={`Reject ${submission.legalName}?`}
            reasons={KYC_REJECT_REASONS}
            onSubmit={submitDecision}
            onClose={closeDialog}
          />
        )}
      </DialogButton>
      <DialogButton
        label="Approve"
        Icon={Check}
        variant="primary"
        disabled={isBankAccountInUse}
      >
        {closeDialog => (
          <ConfirmDialog
            title={`Approve ${submission.legalName}?`}
            description={`They can deposit, trade and withdraw at once. ${submission.bankName} ${submission.bankAccountNo} becomes their only source and destination of won.`}
            submitLabel="Approve"
            onSubmit={() => submitDecision({ state: 'approved' })}
            onClose={closeDialog}
          />
        )}
      </DialogButton>
    </>
  );
}
