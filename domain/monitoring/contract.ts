import type { AreaContract } from '../core/contractTypes';

export const monitoringContract = {
  collections: {},
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
