import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { SubmitDialog, type ActionDialogProps } from './SubmitDialog';
import { useDialogSubmission } from './useDialogSubmission';

interface FormDialogProps<
  Input extends FieldValues,
  Output,
> extends ActionDialogProps {
  form: UseFormReturn<Input, unknown, Output>;
  /** The dialog closes when this resolves, and shows a rejection. */
  onSubmit(values: Output): Promise<unknown>;
}

export function FormDialog<Input extends FieldValues, Output>({
  form,
  onSubmit,
  ...dialogProps
}: FormDialogProps<Input, Output>) {
  const submission = useDialogSubmission(onSubmit, dialogProps.onClose);
  return (
    <SubmitDialog
      {...dialogProps}
      closesOnEscape={!form.formState.isDirty}
      submission={submission}
      onSubmit={form.handleSubmit(values => submission.mutate(values))}
    />
  );
}
