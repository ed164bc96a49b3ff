import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import { emptyRequestSchema } from '../core/schemas';
import type { EpochMs } from '../time/duration';
import type { MfaCredential, MfaLockout, Session, SignInEvent, User } from './types';

export const authContract = {
  collections: {
    users: defineCollection<User>('owner'),
    sessions: defineCollection<Session>('owner'),
    signInEvents: defineCollection<SignInEvent>('owner'),
    mfaCredentials: defineCollection<MfaCredential>('server'),
    mfaLockouts: defineCollection<MfaLockout>('server'),
  },
  callables: {
    extendSession: defineCallable('session', emptyRequestSchema).returns<{
      expiresAt: EpochMs;
    }>(),
  },
  errorCodes: ['email_required','email_invalid','password_too_short','password_too_long','mfa_code_malformed','mfa_code_wrong','mfa_code_expired','mfa_code_early','mfa_code_used','mfa_locked','mfa_not_enrolled','recovery_code_malformed','recovery_code_wrong'],
  staffErrorCodes: [],
} as const satisfies AreaContract;
