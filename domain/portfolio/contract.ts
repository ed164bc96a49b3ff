import type { AreaContract } from '../core/contractTypes';

export const portfolioContract = {
  collections: {},
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
