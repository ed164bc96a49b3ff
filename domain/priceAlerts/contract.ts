import type { AreaContract } from '../core/contractTypes';

export const priceAlertsContract = {
  collections: {},
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
