import { createTapDispatcher } from '../../src/services/device/createTapDispatcher';
import type {
  LocalNotification,
  LocalNotificationService,
  NotificationPermission,
} from '../../src/services/device/notificationTypes';

export class FakeLocalNotifications implements LocalNotificationService {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt. */
  promptResult: 'granted' | 'denied' = 'granted';
  displayedNotifications: LocalNotification[] = [];
  settingsOpenCount = 0;
  private readonly taps = createTapDispatcher();

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  };

  displayNotification = async (notification: LocalNotification) => {
    if (this.permission !== 'granted') {
      return 'denied';
    }
    this.displayedNotifications = [
      ...this.displayedNotifications.filter(({ id }) => id !== notification.id),
      notification,
    ];
    return 'displayed';
  };

  removeNotifications = async () => {
    this.displayedNotifications = [];
  };

  tapNotification = this.taps.dispatchTap;

  watchTaps = this.taps.watchTaps;

  openNotificationSettings = async () => {
    this.settingsOpenCount += 1;
  };
}
