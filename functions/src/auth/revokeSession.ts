import { readDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { deleteDocument, runTransaction } from '../core/transaction';
import { prepareSecurityMail } from './securityMail';

/** An id that is not one of the caller's sessions changes nothing. */
export const revokeSession: CallHandler<'revokeSession'> = (
  { sessionId },
  context,
) =>
  runTransaction(context, async scope => {
    const { user } = context.caller;
    const session = await readDocument(scope, 'sessions', sessionId);
    if (session?.userId === user.id) {
      const sendSecurityMail = await prepareSecurityMail(scope, user);
      deleteDocument(scope, 'sessions', sessionId);
      sendSecurityMail({
        type: 'session_revoked',
        deviceName: session.deviceName,
      });
    }
    return {};
  });
