import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import type {
  CallableName,
  RequestOf,
  ResponseOf,
} from '../../domain/contract';
import type { Loadable } from './loadable';
import { useCallFunction } from './useCallFunction';

/**
 * Loads data from a callable, and again whenever the screen regains focus.
 * An undefined `request` loads nothing.
 */
export function useCallQuery<Name extends CallableName>(
  name: Name,
  request: RequestOf<Name> | undefined,
): Loadable<ResponseOf<Name>> {
  const callFunction = useCallFunction();
  const query = useQuery<ResponseOf<Name>>({
    queryKey: ['call', name, request],
    queryFn:
      request === undefined ? skipToken : () => callFunction(name, request),
    enabled: useIsFocused(),
  });
  return {
    data: query.data,
    error: query.error ?? undefined,
    reload: query.refetch,
  };
}
