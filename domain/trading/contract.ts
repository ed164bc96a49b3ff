import type { AreaContract } from '../core/contractTypes';

export const tradingContract = {
  collections: {},
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
