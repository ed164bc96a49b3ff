import type { AreaContract } from '../core/contractTypes';

export const transfersContract = {
  collections: {},
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
