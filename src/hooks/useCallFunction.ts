import { useCallback } from 'react';
import type { CallFunction } from '../../domain/contract';
import { RefusalError } from '../../domain/core/RefusalError';
import { useServices } from './useServices';
import { useStores } from './useStores';

/** Offline, the returned function refuses at once and sends nothing. */
export function useCallFunction(): CallFunction {
  const { callFunction } = useServices();
  const { connectivity } = useStores();
  return useCallback<CallFunction>(
    (name, request) =>
      connectivity.getState().isOnline
        ? callFunction(name, request)
        : Promise.reject(new RefusalError('offline')),
    [callFunction, connectivity],
  );
}
