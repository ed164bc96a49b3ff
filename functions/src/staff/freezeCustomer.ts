import { RefusalError } from '../../../domain/core/RefusalError';
import { prepareSecurityMail } from '../auth/securityMail';
import { prepareSessionRevocation } from '../auth/sessionRevocation';
import type { CallHandler } from '../core/serverArea';
import { setDocument } from '../core/transaction';
import { runCustomerAction } from './runCustomerAction';

export const freezeCustomer: CallHandler<'freezeCustomer'> = (
  request,
  context,
) =>
  runCustomerAction(
    context,
    { ...request, summary: 'Froze an account' },
    async (scope, user) => {
      if (user.frozenAt !== undefined) {
        throw new RefusalError('already_decided');
      }
      const revokeSessions = await prepareSessionRevocation(scope, user.id);
      const sendSecurityMail = await prepareSecurityMail(scope, user);
      setDocument(scope, 'users', { ...user, frozenAt: scope.now });
      revokeSessions();
      sendSecurityMail({ type: 'account_frozen' });
      return {};
    },
  );
