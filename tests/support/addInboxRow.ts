import type { NotificationEvent } from '../../domain/notifications/types';
import { runTransaction } from '../../functions/src/core/transaction';
import { addNotification } from '../../functions/src/notifications/addNotification';
import type { TestExchange } from './TestExchange';

export function addInboxRow(
  { dependencies }: TestExchange,
  { userId }: { userId: string },
  event: NotificationEvent,
  ageMs = 0,
): Promise<void> {
  return runTransaction(dependencies, scope =>
    addNotification({ ...scope, now: scope.now - ageMs }, userId, event),
  );
}
