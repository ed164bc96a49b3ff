import { toast } from 'sonner';
import { abbreviateAddress } from '../../../../domain/addresses/formatAddress';
import type { Payout } from '../../../../domain/transfers/custodyTypes';
import {
  canStaffRecordResult,
  canStaffRequeue,
  isClaimedBy,
} from '../../../../domain/transfers/payoutClaim';
import { Button } from '../../../components/Button';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { Inline } from '../../../components/Layout';
import { CaptionedText, MutedText } from '../../../components/TextValues';
import { describeError } from '../../../errors/describeError';
import {
  useIsOwnAccount,
  useSignedInStaff,
} from '../../../hooks/useSignedInStaff';
import { useStaffAction } from '../../../hooks/useStaffAction';
import {
  PayoutFailureDialog,
  PayoutRequeueDialog,
  PayoutSentDialog,
} from './PayoutDialogs';

function PayoutOutcome({
  payout: { claim, transactionId },
}: {
  payout: Payout;
}) {
  const caption = claim ? `By ${claim.claimant.name}` : 'Stopped by staff';
  return transactionId ? (
    <CaptionedText
      text={
        <span title={transactionId}>{abbreviateAddress(transactionId)}</span>
      }
      caption={caption}
    />
  ) : (
    <MutedText>{caption}</MutedText>
  );
}

export function PayoutActions({ payout }: { payout: Payout }) {
  const staffId = useSignedInStaff().data?.id ?? '';
  const isOwnAccount = useIsOwnAccount(payout.userId);
  const claim = useStaffAction('claimPayout', 'Claimed. Only you can pay it.');
  const isQueued = payout.state === 'queued';
  const isClaimant = isClaimedBy(payout, staffId);
  const canRecordResult = canStaffRecordResult(payout, staffId, Date.now());
  const canRequeue = canStaffRequeue(payout, staffId);

  if (!isQueued && !canRecordResult && !canRequeue) {
    return <PayoutOutcome payout={payout} />;
  }
  if (isOwnAccount) {
    return <MutedText>Your own account</MutedText>;
  }
  const claimPayout = () =>
    claim
      .mutateAsync({ payoutId: payout.id })
      .catch(error => toast.error(describeError(error)));

  return (
    <Inline>
      {canRequeue && (
        <DialogButton
          label={payout.state === 'failed' ? 'Retry' : 'Release'}
          size="small"
        >
          {closeDialog => (
            <PayoutRequeueDialog payout={payout} onClose={closeDialog} />
          )}
        </DialogButton>
      )}
      {(isQueued || canRecordResult) && (
        <DialogButton label="Fail" size="small">
          {closeDialog => (
            <PayoutFailureDialog payout={payout} onClose={closeDialog} />
          )}
        </DialogButton>
      )}
      {isQueued && (
        <Button
          size="small"
          variant="primary"
          isLoading={claim.isPending}
          onClick={claimPayout}
        >
          Claim
        </Button>
      )}
      {canRecordResult && (
        <DialogButton
          label={isClaimant ? 'Pay' : 'Record'}
          size="small"
          variant="primary"
        >
          {closeDialog => (
            <PayoutSentDialog
              payout={payout}
              isClaimant={isClaimant}
              onClose={closeDialog}
            />
          )}
        </DialogButton>
      )}
    </Inline>
  );
}
