import type { InboxNotification } from '../../../domain/notifications/types';
import type { Unsubscribe } from '../databaseService';

export type PushMessage = Pick<InboxNotification, 'id' | 'event'>;

export type PushListener = (message: PushMessage) => void;

export interface PushService {
  /** Returns this installation's token, which is the same on every call. */
  register(): Promise<string>;
  /** Reports the signed-in user's events from now on. */
  onMessage(listener: PushListener): Unsubscribe;
  requestPermission(): Promise<'granted' | 'denied'>;
}
