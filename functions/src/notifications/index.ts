import type { notificationsContract } from '../../../domain/notifications/contract';
import type { ServerArea } from '../core/serverArea';
import { deleteExpiredNotifications } from './deleteExpiredNotifications';
import { markInboxItemRead } from './markInboxItemRead';
import { markInboxRead } from './markInboxRead';

export const notificationsArea: ServerArea<typeof notificationsContract> = {
  createHandlers: () => ({ markInboxItemRead, markInboxRead }),
  schedules: {
    deleteExpiredNotifications: {
      intervalMinutes: 60,
      run: deleteExpiredNotifications,
    },
  },
};
