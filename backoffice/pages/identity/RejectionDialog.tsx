import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  createRejectionSchema,
  type ReviewDecision,
} from '../../../domain/kyc/decisionSchemas';
import { REJECT_REASON_LABELS } from '../../../domain/kyc/describeRejection';
import type { KycRejectReason } from '../../../domain/kyc/types';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { RadioField } from '../../components/fields/ChoiceFields';
import { TextAreaField } from '../../components/fields/TextFields';

interface RejectionDialogProps {
  title: string;
  reasons: readonly KycRejectReason[];
  onSubmit(decision: ReviewDecision): Promise<unknown>;
  onClose(): void;
}

export function RejectionDialog({
  reasons,
  ...dialogProps
}: RejectionDialogProps) {
  const form = useForm({
    resolver: zodResolver(createRejectionSchema(reasons)),
    defaultValues: { state: 'rejected', rejectNote: '' },
  });
  return (
    <FormDialog
      {...dialogProps}
      form={form}
      description="They see the reason in their own language and can apply again."
      submitLabel="Reject"
      isDestructive
    >
      <RadioField
        control={form.control}
        name="rejectReason"
        label="Reason"
        choices={reasons.map(value => ({
          value,
          label: REJECT_REASON_LABELS[value],
        }))}
      />
      <TextAreaField
        control={form.control}
        name="rejectNote"
        label="Note to the customer"
        hint="Shown exactly as you write it. Required for “Another reason”."
        rows={2}
      />
    </FormDialog>
  );
}
