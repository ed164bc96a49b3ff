/** `undetermined` until the app has asked once. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces a displayed one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The Android channel. `name` appears in the system settings. */
  channel: { id: string; name: string };
  data: NotificationData;
}

export interface LocalNotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  displayNotification(
    notification: LocalNotification,
  ): Promise<'displayed' | 'denied' | 'failed'>;
  removeNotifications(): Promise<void>;
  /**
   * Reports each tap once, including the one that launched the app and one
   * that came while nothing was listening. Returns an unsubscribe.
   */
  watchTaps(listener: (data: NotificationData) => void): () => void;
  openNotificationSettings(): Promise<void>;
}
