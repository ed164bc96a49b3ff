import { MINUTE_MS } from '../../domain/time/duration';
import { useStaffQuery } from './useStaffQuery';

export function useQueueCounts() {
  return useStaffQuery('getQueueCounts', {}, { refetchInterval: MINUTE_MS });
}
