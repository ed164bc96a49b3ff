import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices';
import type { BiometryKind } from '../../../services/device/keychainTypes';

export function useBiometryKind(): BiometryKind | undefined {
  const { keychain } = useServices();
  return useQuery({
    queryKey: ['biometryKind'],
    queryFn: () => keychain.getBiometryKind(),
  }).data;
}
