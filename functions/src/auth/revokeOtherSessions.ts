import type { CallHandler } from '../core/serverArea';
import { runTransaction } from '../core/transaction';
import { prepareSecurityMail } from './securityMail';
import { prepareSessionRevocation } from './sessionRevocation';

export const revokeOtherSessions: CallHandler<'revokeOtherSessions'> = (
  _,
  context,
) =>
  runTransaction(context, async scope => {
    const { user, session } = context.caller;
    const revokeSessions = await prepareSessionRevocation(
      scope,
      user.id,
      session.id,
    );
    const sendSecurityMail = await prepareSecurityMail(scope, user);
    revokeSessions();
    sendSecurityMail({
      type: 'other_sessions_revoked',
      deviceName: session.deviceName,
    });
    return {};
  });
