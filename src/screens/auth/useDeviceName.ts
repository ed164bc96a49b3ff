import { MAX_DEVICE_NAME_LENGTH } from '../../../domain/auth/schemas';
import { useServices } from '../../hooks/useServices';

export function useDeviceName(): string {
  return useServices()
    .deviceInfo.getDeviceName()
    .slice(0, MAX_DEVICE_NAME_LENGTH);
}
