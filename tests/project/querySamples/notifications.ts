import {
  queryExpiredNotifications,
  queryInbox,
  queryUnreadInbox,
} from '../../../domain/notifications/queries';

export default {
  queryExpiredNotifications: [queryExpiredNotifications(0)],
  queryInbox: [queryInbox('user1')],
  queryUnreadInbox: [queryUnreadInbox('user1')],
};
