import { prepareSecurityMail } from '../auth/securityMail';
import { prepareSessionRevocation } from '../auth/sessionRevocation';
import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';

/** Takes no MFA code, so that a lockout cannot prevent it. */
export const freezeAccount: CallHandler<'freezeAccount'> = (_, context) =>
  runTransaction(context, async scope => {
    const { userId, session } = context.caller;
    const user = await requireDocument(scope, 'users', userId);
    if (user.frozenAt !== undefined) {
      return {};
    }
    const revokeSessions = await prepareSessionRevocation(
      scope,
      userId,
      session.id,
    );
    const sendSecurityMail = await prepareSecurityMail(scope, user);
    setDocument(scope, 'users', { ...user, frozenAt: scope.now });
    revokeSessions();
    sendSecurityMail({
      type: 'account_frozen',
      deviceName: session.deviceName,
    });
    return {};
  });
