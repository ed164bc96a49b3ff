import * as z from 'zod';
import { defineCallable, type AreaContract } from '../core/contractTypes';
import { documentIdSchema } from '../core/schemas';

export const feesContract = {
  collections: {},
  callables: {
    switchFeePlan: defineCallable(
      'active',
      z.strictObject({ feePlanId: documentIdSchema }),
    ).returns<{ feePlanId: string }>(),
  },
  errorCodes: ['fee_plan_cooldown'],
  staffErrorCodes: [],
} as const satisfies AreaContract;
