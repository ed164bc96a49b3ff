import { RefusalError } from '../../../domain/core/RefusalError';
import { prepareMfaReset } from '../auth/mfaReset';
import type { CallHandler } from '../core/serverArea';
import { runCustomerAction } from './runCustomerAction';
import { readSignInStatus } from './signInStatus';

export const resetCustomerMfa: CallHandler<'resetCustomerMfa'> = (
  request,
  context,
) =>
  runCustomerAction(
    context,
    { ...request, summary: 'Reset 2-step verification' },
    async (scope, user) => {
      // Whoever changed the Auth user has the password, and would enrol next.
      const signIn = await readSignInStatus(scope.auth, user);
      if (signIn.state !== 'intact') {
        throw new RefusalError('sign_in_recovery_required');
      }
      const resetMfa = await prepareMfaReset(scope, user);
      resetMfa();
      return {};
    },
  );
