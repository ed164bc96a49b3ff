import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createTapDispatcher } from './createTapDispatcher';
import type {
  LocalNotification,
  LocalNotificationService,
  NotificationData,
  NotificationPermission,
} from './notificationTypes';
import type { KeyValueStorage } from './types';

const HAS_ASKED_KEY = 'notificationPermissionRequested';

const PERMISSIONS_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
} as const;

async function postNotification({ channel, ...content }: LocalNotification) {
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    ...content,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
}

/** Call it once, outside React: notifee needs its handlers at start-up. */
export function createLocalNotifications(
  storage: KeyValueStorage,
): LocalNotificationService {
  const { dispatchTap, watchTaps } = createTapDispatcher();
  let lastTappedId: string | undefined;

  // The tap that launches the app can arrive both as an event and as the
  // initial notification.
  function handleTap(notification: Notification | undefined) {
    if (notification && notification.id !== lastTappedId) {
      lastTappedId = notification.id;
      dispatchTap(notification.data as NotificationData);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const permission = PERMISSIONS_BY_STATUS[authorizationStatus];
    // Android 13 and later report DENIED before the first request.
    if (Platform.OS === 'android' && permission === 'denied') {
      return (await storage.getItem(HAS_ASKED_KEY)) ? 'denied' : 'undetermined';
    }
    return permission;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(launch => handleTap(launch?.notification));
  }

  return {
    getPermission,
    watchTaps,

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      await storage.setItem(HAS_ASKED_KEY, 'true');
      return PERMISSIONS_BY_STATUS[authorizationStatus] === 'granted'
        ? 'granted'
        : 'denied';
    },

    async displayNotification(notification) {
      try {
        if ((await getPermission()) !== 'granted') {
          return 'denied';
        }
        await postNotification(notification);
        lastTappedId = undefined;
        return 'displayed';
      } catch {
        return 'failed';
      }
    },

    removeNotifications: () => notifee.cancelDisplayedNotifications(),

    openNotificationSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
  };
}
