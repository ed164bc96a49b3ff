import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import { emptyRequestSchema } from '../core/schemas';
import type { EpochMs } from '../time/duration';
import type { Session, User } from './types';

export const authContract = {
  collections: {
    users: defineCollection<User>('owner'),
    sessions: defineCollection<Session>('owner'),
  },
  callables: {
    extendSession: defineCallable('session', emptyRequestSchema).returns<{
      expiresAt: EpochMs;
    }>(),
  },
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
