import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { queryInbox } from '../../../domain/notifications/queries';
import type { InboxNotification } from '../../../domain/notifications/types';
import type { Unsubscribe } from '../databaseService';
import type { AppServices } from '../types';
import { watchWithRetry } from '../watchWithRetry';
import { createMessageFilter } from './createMessageFilter';
import type { PushListener, PushService } from './pushService';

const TOKEN_STORAGE_KEY = 'pushToken';
const TOKEN_BYTE_COUNT = 16;
const WATCHED_ROW_COUNT = 20;

/** Takes messages from the user's inbox, so they arrive only while the app runs. */
export function createInboxPushService({
  auth,
  database,
  storage,
  localNotifications,
}: Pick<
  AppServices,
  'auth' | 'database' | 'storage' | 'localNotifications'
>): PushService {
  async function loadToken(): Promise<string> {
    const token =
      (await storage.getItem(TOKEN_STORAGE_KEY)) ??
      bytesToHex(randomBytes(TOKEN_BYTE_COUNT));
    await storage.setItem(TOKEN_STORAGE_KEY, token);
    return token;
  }

  function watchInbox(userId: string, listener: PushListener): Unsubscribe {
    const selectNewMessages = createMessageFilter();
    const query = { ...queryInbox(userId), limit: WATCHED_ROW_COUNT };
    return watchWithRetry<InboxNotification[]>(
      observer => database.watchQuery(query, observer),
      {
        onData: rows => selectNewMessages(rows).forEach(row => listener(row)),
        // A retry or the next session opens a new listener.
        onError: () => undefined,
      },
    );
  }

  function onMessage(listener: PushListener): Unsubscribe {
    let stopInbox: Unsubscribe | undefined;
    const stopIdentity = auth.watchIdentity(identity => {
      stopInbox?.();
      stopInbox = identity?.sessionId
        ? watchInbox(identity.userId, listener)
        : undefined;
    });
    return () => {
      stopIdentity();
      stopInbox?.();
    };
  }

  let tokenPromise: Promise<string> | undefined;
  return {
    register: () => (tokenPromise ??= loadToken()),
    onMessage,
    requestPermission: () => localNotifications.requestPermission(),
  };
}
