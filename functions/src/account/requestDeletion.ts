import { prepareSecurityMail } from '../auth/securityMail';
import { prepareSessionRevocation } from '../auth/sessionRevocation';
import { verifyActionCode } from '../auth/verifyActionCode';
import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { assertNoDeletionObstacle } from './deletionObstacles';

/** Flags the account for staff and signs every device out. */
export const requestDeletion: CallHandler<'requestDeletion'> = async (
  { mfaCode },
  context,
) => {
  const { userId, session } = context.caller;
  // Checked before the code too, so that a refusal does not use the code up.
  await assertNoDeletionObstacle(context, userId);
  await verifyActionCode(context, mfaCode);

  return runTransaction(context, async scope => {
    await assertNoDeletionObstacle(scope, userId);
    const user = await requireDocument(scope, 'users', userId);
    const revokeSessions = await prepareSessionRevocation(scope, userId);
    const sendSecurityMail = await prepareSecurityMail(scope, user);
    setDocument(scope, 'users', { ...user, deletionRequestedAt: scope.now });
    revokeSessions();
    sendSecurityMail({
      type: 'deletion_requested',
      deviceName: session.deviceName,
    });
    return {};
  });
};
