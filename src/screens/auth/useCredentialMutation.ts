import { useMutation } from '@tanstack/react-query';
import type { AuthService } from '../../../client/authService';
import { RefusalError } from '../../../domain/core/RefusalError';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

/** A request to Firebase Auth. Offline, it refuses at once. */
export function useCredentialMutation<Input>(
  sendRequest: (auth: AuthService, input: Input) => Promise<void>,
) {
  const { auth } = useServices();
  const { connectivity, session } = useStores();
  return useMutation<unknown, RefusalError, Input>({
    async mutationFn(input) {
      if (!connectivity.getState().isOnline) {
        throw new RefusalError('offline');
      }
      await session.waitForSignOut();
      await sendRequest(auth, input);
    },
  });
}
