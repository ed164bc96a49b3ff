import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type {
  CallableName,
  RequestOf,
  ResponseOf,
} from '../../domain/contract';
import { useServices } from './useServices';

/**
 * For a call that writes an audit entry or returns an expiring URL: it runs
 * once each time its component mounts.
 */
export const FETCH_ONCE_PER_MOUNT = { staleTime: 'static', gcTime: 0 } as const;

export function useStaffQuery<Name extends CallableName>(
  name: Name,
  request: RequestOf<Name>,
  options?: Omit<UseQueryOptions<ResponseOf<Name>>, 'queryKey' | 'queryFn'>,
) {
  const { callFunction } = useServices();
  return useQuery<ResponseOf<Name>>({
    queryKey: [name, request],
    queryFn: () => callFunction(name, request),
    ...options,
  });
}
