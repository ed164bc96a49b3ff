import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { reasonRequestSchema } from '../../../domain/staff/schemas';
import { TextAreaField } from '../fields/TextFields';
import { FormDialog } from './FormDialog';
import type { ActionDialogProps } from './SubmitDialog';

interface ReasonDialogProps extends ActionDialogProps {
  /** Says who will read the reason. */
  reasonHint?: string;
  onSubmit(reason: string): Promise<unknown>;
}

export function ReasonDialog({
  reasonHint = 'Kept in the audit log. The customer does not see it.',
  onSubmit,
  children,
  ...dialogProps
}: ReasonDialogProps) {
  const form = useForm({
    resolver: zodResolver(reasonRequestSchema),
    defaultValues: { reason: '' },
  });
  return (
    <FormDialog
      {...dialogProps}
      form={form}
      onSubmit={({ reason }) => onSubmit(reason)}
    >
      {children}
      <TextAreaField
        control={form.control}
        name="reason"
        label="Reason"
        hint={reasonHint}
      />
    </FormDialog>
  );
}
