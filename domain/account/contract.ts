import { defineCollection, type AreaContract } from '../core/contractTypes';
import type { Preferences } from './preferences';

export const accountContract = {
  collections: { preferences: defineCollection<Preferences>('ownerWritable') },
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
