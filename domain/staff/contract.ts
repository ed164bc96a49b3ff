import type { AreaContract } from '../core/contractTypes';

export const staffContract = {
  collections: {},
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
