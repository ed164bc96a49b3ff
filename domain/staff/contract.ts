import { defineCollection, type AreaContract } from '../core/contractTypes';
import type { AuditEntry } from './types';

export const staffContract = {
  collections: { auditLog: defineCollection<AuditEntry>('server') },
  callables: {},
  errorCodes: [],
  staffErrorCodes: [
    'own_account',
    'already_decided',
    'reason_required',
    'reason_too_long',
  ],
} as const satisfies AreaContract;
