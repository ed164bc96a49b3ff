import type { AreaContract } from '../core/contractTypes';

export const feesContract = {
  collections: {},
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
