import type { AreaContract } from '../core/contractTypes';
import { photosContract } from '../photos/contract';

export const kycContract = {
  collections: { ...photosContract.collections },
  callables: { ...photosContract.callables },
  errorCodes: [...photosContract.errorCodes],
  staffErrorCodes: [],
} as const satisfies AreaContract;
