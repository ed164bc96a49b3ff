import { useMutation } from '@tanstack/react-query';
import type {
  CallableName,
  RequestOf,
  ResponseOf,
} from '../../domain/contract';
import type { RefusalError } from '../../domain/core/RefusalError';
import { useCallFunction } from './useCallFunction';
import { useIdempotencyKeys } from './useIdempotencyKeys';

/** An action through a callable, with its `isPending` and `error` state. */
export function useCallMutation<Name extends CallableName>(name: Name) {
  const callFunction = useCallFunction();
  return useMutation<ResponseOf<Name>, RefusalError, RequestOf<Name>>({
    mutationFn: request => callFunction(name, request),
  });
}

export type WithoutKey<Request> = Request extends unknown
  ? Omit<Request, 'idempotencyKey'>
  : never;

/**
 * As `useCallMutation`, and adds the `idempotencyKey`: a double tap or a retry
 * after a timeout repeats the first request instead of making a second one.
 */
export function useIdempotentMutation<Name extends CallableName>(name: Name) {
  const callFunction = useCallFunction();
  const keys = useIdempotencyKeys();
  return useMutation<
    ResponseOf<Name>,
    RefusalError,
    WithoutKey<RequestOf<Name>>
  >({
    async mutationFn(input) {
      const request: object = { ...input, idempotencyKey: keys.getKey(input) };
      const response = await callFunction(name, request as RequestOf<Name>);
      keys.releaseKey(input);
      return response;
    },
  });
}
