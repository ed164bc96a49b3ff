import { getDeviceTokenId } from '../../../domain/notifications/notificationId';
import type { CallHandler } from '../core/serverArea';
import { deleteDocument, runTransaction } from '../core/transaction';

/** Signs the calling device out. A password-only token has nothing to end. */
export const endSession: CallHandler<'endSession'> = async (
  { pushToken },
  context,
) => {
  const {
    userId,
    token: { sessionId },
  } = context.caller;
  if (typeof sessionId === 'string') {
    await runTransaction(context, scope => {
      deleteDocument(scope, 'sessions', sessionId);
      if (pushToken) {
        deleteDocument(
          scope,
          'deviceTokens',
          getDeviceTokenId(userId, pushToken),
        );
      }
    });
  }
  return {};
};
