import { defineCollection, type AreaContract } from '../core/contractTypes';
import { photosContract } from '../photos/contract';
import type {
  BankAccountChange,
  BankAccountClaim,
  KycSubmission,
} from './types';

export const kycContract = {
  collections: {
    ...photosContract.collections,
    kycSubmissions: defineCollection<KycSubmission>('owner'),
    bankAccountChanges: defineCollection<BankAccountChange>('owner'),
    bankAccountClaims: defineCollection<BankAccountClaim>('server'),
  },
  callables: { ...photosContract.callables },
  errorCodes: [...photosContract.errorCodes, 'bank_account_in_use'],
  staffErrorCodes: [],
} as const satisfies AreaContract;
