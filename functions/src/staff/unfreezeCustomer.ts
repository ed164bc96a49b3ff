import { RefusalError } from '../../../domain/core/RefusalError';
import { prepareSecurityMail } from '../auth/securityMail';
import type { CallHandler } from '../core/serverArea';
import { setDocument } from '../core/transaction';
import { runCustomerAction } from './runCustomerAction';

export const unfreezeCustomer: CallHandler<'unfreezeCustomer'> = (
  request,
  context,
) =>
  runCustomerAction(
    context,
    { ...request, summary: 'Unfroze an account' },
    async (scope, user) => {
      if (user.frozenAt === undefined) {
        throw new RefusalError('already_decided');
      }
      const sendSecurityMail = await prepareSecurityMail(scope, user);
      setDocument(scope, 'users', { ...user, frozenAt: undefined });
      sendSecurityMail({ type: 'account_unfrozen' });
      return {};
    },
  );
