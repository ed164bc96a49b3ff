import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { RequestOf } from '../../../../domain/contract';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { useStaffAction } from '../../../hooks/useStaffAction';
import { useIdempotencyKey } from '../useIdempotencyKey';

export const EVIDENCE_FIELD_PROPS = {
  name: 'note',
  label: 'Evidence',
  hint: 'What the approver should check. Kept in the audit log.',
} as const;

type DepositCredit = Omit<RequestOf<'proposeDepositCredit'>, 'idempotencyKey'>;

interface CreditProposalDialogProps<Input extends FieldValues, Output> {
  title: string;
  description: string;
  form: UseFormReturn<Input, unknown, Output>;
  onClose(): void;
  children: ReactNode;
}

export function CreditProposalDialog<
  Input extends FieldValues,
  Output extends DepositCredit,
>(props: CreditProposalDialogProps<Input, Output>) {
  const idempotencyKey = useIdempotencyKey();
  const action = useStaffAction('proposeDepositCredit', 'Sent for approval');
  return (
    <FormDialog
      {...props}
      submitLabel="Send for approval"
      onSubmit={credit => action.mutateAsync({ ...credit, idempotencyKey })}
    />
  );
}
