import * as z from 'zod';
import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import { documentIdSchema, emptyRequestSchema } from '../core/schemas';
import type { EpochMs } from '../time/duration';
import {
  deviceNameSchema,
  mfaCodeRequestSchema,
  mfaCodeSchema,
  newPasswordSchema,
  pushTokenSchema,
  recoveryCodeSchema,
} from './schemas';
import type {
  MfaCredential,
  MfaEnrollment,
  MfaLockout,
  Session,
  SignInEvent,
  SignInStep,
  User,
} from './types';

export const authContract = {
  collections: {
    users: defineCollection<User>('owner'),
    sessions: defineCollection<Session>('owner'),
    signInEvents: defineCollection<SignInEvent>('owner'),
    mfaCredentials: defineCollection<MfaCredential>('server'),
    mfaLockouts: defineCollection<MfaLockout>('server'),
  },
  callables: {
    getSignInStep: defineCallable('password', emptyRequestSchema).returns<{
      step: SignInStep;
      lockedUntil?: EpochMs;
    }>(),
    registerUser: defineCallable(
      'password',
      z.strictObject({
        hasConsented: z.literal(true, 'consent_required'),
        language: z.enum(['en', 'ko']),
      }),
    ).returns<object>(),
    mfaEnroll: defineCallable(
      'password',
      emptyRequestSchema,
    ).returns<MfaEnrollment>(),
    mfaVerify: defineCallable(
      'password',
      z.strictObject({ code: mfaCodeSchema, deviceName: deviceNameSchema }),
    ).returns<{
      /** Carries the `sessionId` claim. Never log or store it. */
      customToken: string;
      /** Present when the code completed an enrolment. */
      recoveryCodes?: string[];
    }>(),
    redeemRecoveryCode: defineCallable(
      'password',
      z.strictObject({
        recoveryCode: recoveryCodeSchema,
        deviceName: deviceNameSchema,
      }),
    ).returns<MfaEnrollment>(),
    // `password` access lets an expired or revoked session remove its token.
    endSession: defineCallable(
      'password',
      z.strictObject({ pushToken: pushTokenSchema.optional() }),
    ).returns<object>(),
    extendSession: defineCallable('session', emptyRequestSchema).returns<{
      expiresAt: EpochMs;
    }>(),
    revokeSession: defineCallable(
      'session',
      z.strictObject({ sessionId: documentIdSchema }),
    ).returns<object>(),
    revokeOtherSessions: defineCallable(
      'session',
      emptyRequestSchema,
    ).returns<object>(),
    changePassword: defineCallable(
      'active',
      z.strictObject({
        newPassword: newPasswordSchema,
        mfaCode: mfaCodeSchema,
      }),
    ).returns<{
      /** Replaces the caller's tokens, which the change has revoked. */
      customToken: string;
    }>(),
    authorizeBiometricChange: defineCallable(
      'session',
      z.strictObject({ isEnabled: z.boolean(), mfaCode: mfaCodeSchema }),
    ).returns<object>(),
    startMfaReplacement: defineCallable(
      'active',
      mfaCodeRequestSchema,
    ).returns<MfaEnrollment>(),
    confirmMfaReplacement: defineCallable(
      'active',
      mfaCodeRequestSchema,
    ).returns<{ recoveryCodes: string[] }>(),
  },
  errorCodes: [
    'email_required',
    'email_invalid',
    'email_in_use',
    'password_required',
    'password_too_short',
    'password_too_long',
    'password_mismatch',
    'consent_required',
    'credentials_wrong',
    'sign_in_throttled',
    'account_disabled',
    'mfa_code_malformed',
    'mfa_code_wrong',
    'mfa_code_expired',
    'mfa_code_early',
    'mfa_code_used',
    'mfa_locked',
    'mfa_not_enrolled',
    'mfa_already_enrolled',
    'mfa_replacement_not_started',
    'recovery_code_malformed',
    'recovery_code_wrong',
  ],
  staffErrorCodes: [],
} as const satisfies AreaContract;
