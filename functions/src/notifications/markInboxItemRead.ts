import { RefusalError } from '../../../domain/core/RefusalError';
import { readDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';

export const markInboxItemRead: CallHandler<'markInboxItemRead'> = (
  { notificationId },
  context,
) =>
  runTransaction(context, async scope => {
    const stored = await readDocument(scope, 'notifications', notificationId);
    if (stored?.userId !== context.caller.userId) {
      throw new RefusalError('not_found');
    }
    const notification = { ...stored, isRead: true };
    setDocument(scope, 'notifications', notification);
    return notification;
  });
