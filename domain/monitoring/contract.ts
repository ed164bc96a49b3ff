import * as z from 'zod';
import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import { documentIdSchema, emptyRequestSchema } from '../core/schemas';
import { pageRequestSchema, staffReasonSchema } from '../staff/schemas';
import type { StaffPage } from '../staff/types';
import type { AccountCheckpoint, Alert, ReconciliationRun } from './types';

export const LAST_RUN_ID = 'last';

export const monitoringContract = {
  collections: {
    alerts: defineCollection<Alert>('server'),
    accountCheckpoints: defineCollection<AccountCheckpoint>('server'),
    reconciliationRuns: defineCollection<ReconciliationRun>('server'),
  },
  callables: {
    listAlerts: defineCallable(
      'staff',
      pageRequestSchema.extend({ state: z.enum(['open', 'resolved']) }),
    ).returns<StaffPage<Alert>>(),
    resolveAlert: defineCallable(
      'staff',
      z.strictObject({ alertId: documentIdSchema, reason: staffReasonSchema }),
    ).returns<Alert>(),
    getMonitoringStatus: defineCallable('staff', emptyRequestSchema).returns<{
      lastRun?: ReconciliationRun;
      pausedSymbols: string[];
    }>(),
  },
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
