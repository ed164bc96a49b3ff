import * as z from 'zod';
import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import { documentIdSchema, emptyRequestSchema } from '../core/schemas';
import type { DeviceToken, InboxNotification } from './types';

export const notificationsContract = {
  collections: {
    deviceTokens: defineCollection<DeviceToken>('ownerWritable'),
    notifications: defineCollection<InboxNotification>('owner'),
  },
  callables: {
    markInboxItemRead: defineCallable(
      'session',
      z.strictObject({ notificationId: documentIdSchema }),
    ).returns<InboxNotification>(),
    markInboxRead: defineCallable('session', emptyRequestSchema).returns<{
      markedCount: number;
    }>(),
  },
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
