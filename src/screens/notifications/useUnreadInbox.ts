import { queryUnreadInbox } from '../../../domain/notifications/queries';
import { useUserQuery } from '../../hooks/useLiveData';

export const MAX_BADGE_COUNT = 9;

/** The newest unread rows: one more than the badge can count. */
export function useUnreadInbox() {
  return useUserQuery(userId => queryUnreadInbox(userId, MAX_BADGE_COUNT + 1))
    .data;
}
