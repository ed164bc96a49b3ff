import type { FormEvent } from 'react';
import { Button } from '../Button';
import { Stack } from '../Layout';
import { ErrorNotice } from '../Notice';
import { Dialog, DialogActions, type DialogProps } from './Dialog';

export interface ActionDialogProps extends DialogProps {
  submitLabel: string;
  isDestructive?: boolean;
}

interface SubmitDialogProps extends ActionDialogProps {
  submission: { isPending: boolean; error: Error | null };
  onSubmit(): void;
}

/** The form and buttons that `ConfirmDialog` and `FormDialog` share. */
export function SubmitDialog({
  submitLabel,
  isDestructive,
  submission,
  onSubmit,
  children,
  ...dialogProps
}: SubmitDialogProps) {
  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    event.stopPropagation();
    onSubmit();
  }

  return (
    <Dialog {...dialogProps}>
      <form noValidate onSubmit={handleSubmit}>
        <Stack>
          {children}
          <ErrorNotice error={submission.error} />
          <DialogActions>
            <Button onClick={dialogProps.onClose}>Cancel</Button>
            <Button
              type="submit"
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={submission.isPending}
            >
              {submitLabel}
            </Button>
          </DialogActions>
        </Stack>
      </form>
    </Dialog>
  );
}
