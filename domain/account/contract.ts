import * as z from 'zod';
import { mfaCodeRequestSchema, mfaCodeSchema } from '../auth/schemas';
import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import {
  assetSymbolSchema,
  emptyRequestSchema,
  idempotencyKeySchema,
  positiveDecimalSchema,
} from '../core/schemas';
import type { Preferences } from './preferences';
import type { ArchivedRecord, DeletionObstacles } from './types';

const MAX_FORFEITED_BALANCE_COUNT = 200;

const forfeitDustSchema = z.strictObject({
  idempotencyKey: idempotencyKeySchema,
  /** The amounts that the user saw, so that no other amount is forfeited. */
  balances: z
    .array(
      z.strictObject({
        symbol: assetSymbolSchema,
        amount: positiveDecimalSchema,
      }),
    )
    .min(1)
    .max(MAX_FORFEITED_BALANCE_COUNT),
  mfaCode: mfaCodeSchema,
});

export const accountContract = {
  collections: {
    preferences: defineCollection<Preferences>('ownerWritable'),
    archivedRecords: defineCollection<ArchivedRecord>('server'),
  },
  callables: {
    freezeAccount: defineCallable(
      'session',
      emptyRequestSchema,
    ).returns<object>(),
    getDeletionObstacles: defineCallable(
      'active',
      emptyRequestSchema,
    ).returns<DeletionObstacles>(),
    forfeitDust: defineCallable('active', forfeitDustSchema).returns<object>(),
    requestDeletion: defineCallable(
      'active',
      mfaCodeRequestSchema,
    ).returns<object>(),
    cancelDeletion: defineCallable(
      'session',
      mfaCodeRequestSchema,
    ).returns<object>(),
  },
  errorCodes: ['deletion_blocked', 'dust_balance_changed'],
  staffErrorCodes: ['deletion_not_requested'],
} as const satisfies AreaContract;
