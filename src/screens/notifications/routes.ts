import type { ScreenMap } from '../../navigation/screenMap';

export type NotificationRoutes = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens: ScreenMap<NotificationRoutes> = {};
