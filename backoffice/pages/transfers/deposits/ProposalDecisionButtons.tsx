import type {
  DepositProposal,
  DepositResolution,
} from '../../../../domain/transfers/custodyTypes';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { FactList } from '../../../components/FactList';
import { Inline } from '../../../components/Layout';
import { MutedText } from '../../../components/TextValues';
import { useIsOwnAccount } from '../../../hooks/useSignedInStaff';
import { useStaffAction } from '../../../hooks/useStaffAction';
import { getDestinationFacts } from '../Destination';
import { DepositFacts } from './DepositFacts';

export function describeResolution(resolution: DepositResolution): string {
  return resolution.type === 'credit'
    ? `Credit ${resolution.userEmail}`
    : 'Return to the sender';
}

export function ProposalDecisionButtons({
  proposal,
}: {
  proposal: DepositProposal;
}) {
  const { id: proposalId, deposit, resolution } = proposal;
  const isProposer = useIsOwnAccount(proposal.proposerId);
  const isRecipient = useIsOwnAccount(
    resolution.type === 'credit' ? resolution.userId : undefined,
  );
  const approval = useStaffAction('decideDepositProposal', 'Entry approved');
  const rejection = useStaffAction('decideDepositProposal', 'Entry rejected');
  const canApprove = !isProposer && !isRecipient;

  return (
    <Inline>
      {!canApprove && <MutedText>Needs a colleague</MutedText>}
      <DialogButton label="Reject" size="small">
        {closeDialog => (
          <ConfirmDialog
            title="Reject this entry?"
            description="No money moves. The deposit can be entered again."
            submitLabel="Reject"
            isDestructive
            onSubmit={() =>
              rejection.mutateAsync({ proposalId, state: 'rejected' })
            }
            onClose={closeDialog}
          />
        )}
      </DialogButton>
      {canApprove && (
        <DialogButton label="Approve" size="small" variant="primary">
          {closeDialog => (
            <ConfirmDialog
              title="Approve this entry?"
              description="Check each value at the bank or on the chain yourself. An approval cannot be undone."
              submitLabel="Approve"
              onSubmit={() =>
                approval.mutateAsync({ proposalId, state: 'approved' })
              }
              onClose={closeDialog}
            >
              <DepositFacts deposit={deposit} />
              <Card>
                <FactList
                  facts={{
                    Proposal: describeResolution(resolution),
                    ...(resolution.type === 'return' &&
                      getDestinationFacts(resolution.destination ?? {})),
                    Evidence: proposal.note,
                  }}
                />
              </Card>
            </ConfirmDialog>
          )}
        </DialogButton>
      )}
    </Inline>
  );
}
