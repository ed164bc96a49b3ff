import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { formatAssetAmount } from '../../../../domain/format/amounts';
import { KRW } from '../../../../domain/reference/types';
import type { Payout } from '../../../../domain/transfers/custodyTypes';
import { getPayoutReceiptSchema } from '../../../../domain/transfers/depositReport';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { ReasonDialog } from '../../../components/dialogs/ReasonDialog';
import { FactList } from '../../../components/FactList';
import { TextField } from '../../../components/fields/TextFields';
import { CopyableText } from '../../../components/TextValues';
import { useStaffAction } from '../../../hooks/useStaffAction';
import { getDestinationFacts } from '../Destination';

interface PayoutDialogProps {
  payout: Payout;
  onClose(): void;
}

export function PayoutSentDialog({
  payout,
  isClaimant,
  onClose,
}: PayoutDialogProps & { isClaimant: boolean }) {
  const { id: payoutId, symbol, amount } = payout;
  const action = useStaffAction('recordPayoutSent', 'Payout recorded as sent');
  const form = useForm({
    resolver: zodResolver(getPayoutReceiptSchema(symbol)),
    defaultValues: { transactionId: '' },
  });
  return (
    <FormDialog
      title={`${isClaimant ? 'Pay' : 'Record'} ${formatAssetAmount(amount, symbol)}`}
      description={
        isClaimant
          ? 'Send exactly this amount, then enter the transaction below.'
          : `${payout.claim?.claimant.name} claimed this over an hour ago. Do not send it: record their transaction if you find one.`
      }
      submitLabel="Record as sent"
      isWide={symbol !== KRW}
      form={form}
      onSubmit={receipt => action.mutateAsync({ payoutId, ...receipt })}
      onClose={onClose}
    >
      <Card>
        <FactList
          facts={{
            [`Amount (${symbol})`]: (
              <CopyableText label="amount" text={amount} />
            ),
            ...getDestinationFacts(payout),
            Customer: payout.holderName,
          }}
        />
      </Card>
      <TextField
        control={form.control}
        name="transactionId"
        label={symbol === KRW ? 'Bank transaction ID' : 'Transaction hash'}
        spellCheck={false}
      />
    </FormDialog>
  );
}

export function PayoutFailureDialog({ payout, onClose }: PayoutDialogProps) {
  const action = useStaffAction(
    'recordPayoutFailure',
    'Payout recorded as failed',
  );
  const isWithdrawal = payout.kind === 'withdrawal';
  return (
    <ReasonDialog
      title="Record this payout as failed?"
      description={`Do this only if the money has certainly not left. ${isWithdrawal ? 'The customer gets the amount and the fee back.' : 'The return can be retried later.'}`}
      reasonHint={
        isWithdrawal
          ? 'The customer sees it exactly as you write it.'
          : undefined
      }
      submitLabel="Record as failed"
      isDestructive
      onSubmit={reason => action.mutateAsync({ payoutId: payout.id, reason })}
      onClose={onClose}
    />
  );
}

export function PayoutRequeueDialog({ payout, onClose }: PayoutDialogProps) {
  const action = useStaffAction('requeuePayout', 'Payout queued again');
  return (
    <ConfirmDialog
      title="Put this payout back in the queue?"
      description="Someone else can then claim and send it. Do this only if the money has certainly not left."
      submitLabel="Queue again"
      onSubmit={() => action.mutateAsync({ payoutId: payout.id })}
      onClose={onClose}
    />
  );
}
