import { RefusalError } from '../../../domain/core/RefusalError';
import { prepareSecurityMail } from '../auth/securityMail';
import { verifyActionCode } from '../auth/verifyActionCode';
import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';

export const cancelDeletion: CallHandler<'cancelDeletion'> = async (
  { mfaCode },
  context,
) => {
  await verifyActionCode(context, mfaCode);
  return runTransaction(context, async scope => {
    const { userId, session } = context.caller;
    const user = await requireDocument(scope, 'users', userId);
    if (user.closureStartedAt !== undefined) {
      throw new RefusalError('account_closing');
    }
    if (user.deletionRequestedAt !== undefined) {
      const sendSecurityMail = await prepareSecurityMail(scope, user);
      setDocument(scope, 'users', { ...user, deletionRequestedAt: undefined });
      sendSecurityMail({
        type: 'deletion_cancelled',
        deviceName: session.deviceName,
      });
    }
    return {};
  });
};
