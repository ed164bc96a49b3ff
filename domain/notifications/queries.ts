import type { QuerySpec } from '../core/query';
import { DAY_MS, type EpochMs } from '../time/duration';

export const INBOX_RETENTION_DAYS = 90;

export function queryInbox(userId: string): QuerySpec<'notifications'> {
  return {
    collection: 'notifications',
    filters: [['userId', '==', userId]],
    orderBy: [['occurredAt', 'desc']],
  };
}

export function queryUnreadInbox(
  userId: string,
  limit?: number,
): QuerySpec<'notifications'> {
  return {
    collection: 'notifications',
    filters: [
      ['userId', '==', userId],
      ['isRead', '==', false],
    ],
    orderBy: [['occurredAt', 'desc']],
    limit,
  };
}

export function queryExpiredNotifications(
  now: EpochMs,
): QuerySpec<'notifications'> {
  return {
    collection: 'notifications',
    filters: [['occurredAt', '<', now - INBOX_RETENTION_DAYS * DAY_MS]],
    orderBy: [['occurredAt', 'asc']],
  };
}
