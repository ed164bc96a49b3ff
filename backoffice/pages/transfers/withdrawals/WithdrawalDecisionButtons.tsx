import { formatAssetAmount } from '../../../../domain/format/amounts';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { ReasonDialog } from '../../../components/dialogs/ReasonDialog';
import { FactList } from '../../../components/FactList';
import { Inline } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { MutedText } from '../../../components/TextValues';
import { useIsOwnAccount } from '../../../hooks/useSignedInStaff';
import { useStaffAction } from '../../../hooks/useStaffAction';
import type { ListItemOf } from '../../../hooks/useStaffList';
import { getDestinationFacts } from '../Destination';
import { REVIEW_REASON_TEXTS } from './reviewReasons';

export function WithdrawalDecisionButtons({
  transfer,
}: {
  transfer: ListItemOf<'listWithdrawalReviews'>;
}) {
  const { id: transferId, customer, reviewReasons = [] } = transfer;
  const amountText = formatAssetAmount(transfer.amount, transfer.symbol);
  const isOwnAccount = useIsOwnAccount(transfer.userId);
  const approval = useStaffAction('approveWithdrawal', 'Withdrawal approved');
  const rejection = useStaffAction('rejectWithdrawal', 'Withdrawal rejected');

  if (isOwnAccount) {
    return <MutedText>Your own account</MutedText>;
  }
  return (
    <Inline>
      <DialogButton label="Reject" size="small">
        {closeDialog => (
          <ReasonDialog
            title={`Reject ${amountText}?`}
            description="The amount and the fee return to the customer’s balance."
            reasonHint="The customer sees it exactly as you write it."
            submitLabel="Reject"
            isDestructive
            onSubmit={reason => rejection.mutateAsync({ transferId, reason })}
            onClose={closeDialog}
          />
        )}
      </DialogButton>
      <DialogButton label="Approve" size="small" variant="primary">
        {closeDialog => (
          <ConfirmDialog
            title={`Approve ${amountText}?`}
            description="It joins the payout queue, and the customer can no longer cancel."
            submitLabel="Approve"
            isWide={transfer.address !== undefined}
            onSubmit={() => approval.mutateAsync({ transferId })}
            onClose={closeDialog}
          >
            <Notice tone="warning">
              {reviewReasons.map(reason => (
                <p key={reason}>
                  <strong>{REVIEW_REASON_TEXTS[reason].label}.</strong>{' '}
                  {REVIEW_REASON_TEXTS[reason].explanation}
                </p>
              ))}
            </Notice>
            <Card>
              <FactList
                facts={{
                  Customer: customer?.legalName,
                  'E-mail': customer?.email,
                  ...getDestinationFacts(transfer),
                }}
              />
            </Card>
          </ConfirmDialog>
        )}
      </DialogButton>
    </Inline>
  );
}
