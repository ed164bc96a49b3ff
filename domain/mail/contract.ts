import type { AreaContract } from '../core/contractTypes';

export const mailContract = {
  collections: {},
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
