import { BANK_ACCOUNT_REJECT_REASONS } from '../../../domain/kyc/types';
import { findBank } from '../../../domain/reference/banks';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { FactList } from '../../components/FactList';
import { Inline } from '../../components/Layout';
import { CopyableText, MutedText } from '../../components/TextValues';
import { useIsOwnAccount } from '../../hooks/useSignedInStaff';
import { useStaffAction } from '../../hooks/useStaffAction';
import type { ListItemOf } from '../../hooks/useStaffList';
import { RejectionDialog } from './RejectionDialog';

export function BankAccountDecisionButtons({
  change,
}: {
  change: ListItemOf<'listBankAccountChanges'>;
}) {
  const { id: changeId, userId, customer, newAccount } = change;
  const isOwnAccount = useIsOwnAccount(userId);
  const approval = useStaffAction(
    'decideBankAccountChange',
    'Bank account changed',
  );
  const rejection = useStaffAction(
    'decideBankAccountChange',
    'Change rejected',
  );

  if (isOwnAccount) {
    return <MutedText>Your own account</MutedText>;
  }
  return (
    <Inline>
      <DialogButton label="Reject" size="small">
        {closeDialog => (
          <RejectionDialog
            title="Reject this change?"
            reasons={BANK_ACCOUNT_REJECT_REASONS}
            onSubmit={decision => rejection.mutateAsync({ changeId, decision })}
            onClose={closeDialog}
          />
        )}
      </DialogButton>
      <DialogButton label="Approve" size="small" variant="primary">
        {closeDialog => (
          <ConfirmDialog
            title="Approve this change?"
            description="Confirm with the bank that the account is in this name. Approval puts the customer’s withdrawals on hold for 24 hours."
            submitLabel="Approve"
            onSubmit={() =>
              approval.mutateAsync({
                changeId,
                decision: { state: 'approved' },
              })
            }
            onClose={closeDialog}
          >
            <Card>
              <FactList
                facts={{
                  'Account holder': customer?.legalName,
                  Bank: findBank(newAccount.bankCode)?.name,
                  'Account number': (
                    <CopyableText
                      label="account number"
                      text={newAccount.accountNumber}
                    />
                  ),
                }}
              />
            </Card>
          </ConfirmDialog>
        )}
      </DialogButton>
    </Inline>
  );
}
