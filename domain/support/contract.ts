import type { AreaContract } from '../core/contractTypes';

export const supportContract = {
  collections: {},
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
