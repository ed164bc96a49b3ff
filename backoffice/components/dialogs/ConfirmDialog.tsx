import { SubmitDialog, type ActionDialogProps } from './SubmitDialog';
import { useDialogSubmission } from './useDialogSubmission';

interface ConfirmDialogProps extends ActionDialogProps {
  /** The dialog closes when this resolves, and shows a rejection. */
  onSubmit(): Promise<unknown>;
}

export function ConfirmDialog({
  onSubmit,
  ...dialogProps
}: ConfirmDialogProps) {
  const submission = useDialogSubmission(onSubmit, dialogProps.onClose);
  return (
    <SubmitDialog
      {...dialogProps}
      submission={submission}
      onSubmit={submission.mutate}
    />
  );
}
