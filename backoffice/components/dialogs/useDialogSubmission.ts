import { useMutation } from '@tanstack/react-query';
import { toast } from 'sonner';
import type { ErrorCode } from '../../../domain/contract';
import { toRefusalError } from '../../../domain/core/RefusalError';
import { describeError } from '../../errors/describeError';

/** After these, the reload removes the row or button that owns the dialog. */
const STALE_RECORD_CODES: ErrorCode[] = [
  'already_decided',
  'deletion_not_requested',
];

export function useDialogSubmission<Values = void>(
  submitValues: (values: Values) => Promise<unknown>,
  closeDialog: () => void,
) {
  return useMutation({
    mutationFn: (values: Values) => submitValues(values),
    onSuccess: () => closeDialog(),
    onError(error) {
      if (STALE_RECORD_CODES.includes(toRefusalError(error).code)) {
        toast.error(describeError(error));
        closeDialog();
      }
    },
  });
}
