import type { AreaContract } from '../core/contractTypes';

export const leagueContract = {
  collections: {},
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
