import { RefusalError } from '../../domain/core/RefusalError';
import { useIsOffline } from './useIsOffline';

const OFFLINE_ERROR = new RefusalError('offline');

/** Undefined while the device is online. */
export function useOfflineError(): RefusalError | undefined {
  return useIsOffline() ? OFFLINE_ERROR : undefined;
}
