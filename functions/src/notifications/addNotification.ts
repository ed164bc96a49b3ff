import { getNotificationId } from '../../../domain/notifications/notificationId';
import type { NotificationEvent } from '../../../domain/notifications/types';
import { setDocument, type TransactionScope } from '../core/transaction';

/**
 * One write and no read. A later event of the same order, transfer or season
 * replaces the inbox row and makes it unread again.
 */
export function addNotification(
  scope: TransactionScope,
  userId: string,
  event: NotificationEvent,
): void {
  setDocument(scope, 'notifications', {
    id: getNotificationId(userId, event),
    userId,
    event,
    isRead: false,
    occurredAt: scope.now,
  });
}
