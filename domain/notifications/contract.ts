import { defineCollection, type AreaContract } from '../core/contractTypes';
import type { DeviceToken } from './types';

export const notificationsContract = {
  collections: { deviceTokens: defineCollection<DeviceToken>('ownerWritable') },
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
