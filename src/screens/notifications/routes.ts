import type { ScreenMap } from '../../navigation/screenMap';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export type NotificationRoutes = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens: ScreenMap<NotificationRoutes> = {
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
};
