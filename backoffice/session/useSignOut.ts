import { useMutation } from '@tanstack/react-query';
import { useServices } from '../hooks/useServices';

/** Signs this tab out even if the server is unreachable. */
export function useSignOut() {
  const { auth, callFunction } = useServices();
  return useMutation({
    mutationFn: () => callFunction('endSession', {}),
    onSettled: () => auth.signOut(),
  });
}
