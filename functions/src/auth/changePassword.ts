import { readDocument, requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { readTokenRevocationTime } from './passwordChangeTime';
import { prepareSecurityMail } from './securityMail';
import { prepareSessionRevocation } from './sessionRevocation';
import { verifyActionCode } from './verifyActionCode';

/** Keeps the calling device signed in, and signs every other device out. */
export const changePassword: CallHandler<'changePassword'> = async (
  { newPassword, mfaCode },
  context,
) => {
  const {
    userId,
    session: { id: sessionId, deviceName },
  } = context.caller;
  await verifyActionCode(context, mfaCode);
  await context.auth.updateUser(userId, { password: newPassword });
  const revokedAt = (await readTokenRevocationTime(context, userId)) ?? 0;

  await runTransaction(context, async scope => {
    const user = await requireDocument(scope, 'users', userId);
    const session = await readDocument(scope, 'sessions', sessionId);
    const revokeSessions = await prepareSessionRevocation(
      scope,
      userId,
      sessionId,
    );
    const sendSecurityMail = await prepareSecurityMail(scope, user);

    // Auth's clock may be ahead of this one.
    const passwordChangedAt = Math.max(scope.now, revokedAt);
    setDocument(scope, 'users', { ...user, passwordChangedAt });
    if (session) {
      // A session older than the password would be refused.
      setDocument(scope, 'sessions', {
        ...session,
        createdAt: passwordChangedAt,
      });
    }
    revokeSessions();
    sendSecurityMail({ type: 'password_changed', deviceName });
  });
  return {
    customToken: await context.auth.createCustomToken(userId, { sessionId }),
  };
};
