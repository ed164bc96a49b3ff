import { useMutation, useQueryClient } from '@tanstack/react-query';
import { toast } from 'sonner';
import type { CallableName, RequestOf } from '../../domain/contract';
import { useServices } from './useServices';

/**
 * Calls a function that changes data. Every query reloads afterwards, on
 * failure too: a colleague may have acted first, or a timeout may have
 * committed. The caller shows `error`; the dialogs do so themselves.
 */
export function useStaffAction<Name extends CallableName>(
  name: Name,
  successMessage?: string,
) {
  const { callFunction } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: RequestOf<Name>) => callFunction(name, request),
    onSuccess() {
      if (successMessage) {
        toast.success(successMessage);
      }
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
