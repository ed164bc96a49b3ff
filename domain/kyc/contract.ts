import type { AreaContract } from '../core/contractTypes';

export const kycContract = {
  collections: {},
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
