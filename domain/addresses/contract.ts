import type { AreaContract } from '../core/contractTypes';

export const addressesContract = {
  collections: {},
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
