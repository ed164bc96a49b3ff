import { HOTP, Secret, TOTP } from 'otpauth';
import type { MfaEnrollment } from '../../../domain/auth/types';
import { SECOND_MS, type EpochMs } from '../../../domain/time/duration';

// otpauth's defaults are those of RFC 6238: SHA-1, 6 digits and 30 s steps.

/** How long a code stays valid after its step ends, to cover network delay. */
const TRANSIT_ALLOWANCE_MS = 5 * SECOND_MS;

export type TotpVerdict =
  | { type: 'accepted'; step: number }
  | { type: 'wrong' | 'expired' | 'early' | 'used' };

export function createTotpEnrollment(email: string): MfaEnrollment {
  const secret = new Secret();
  const uri = new TOTP({ issuer: 'Naru', label: email, secret }).toString();
  return { secret: secret.base32, uri };
}

export function generateTotpCode(secret: string, time: EpochMs): string {
  return TOTP.generate({ secret: Secret.fromBase32(secret), timestamp: time });
}

interface TotpAttempt {
  secret: string;
  code: string;
  now: EpochMs;
  lastUsedStep: number;
}

export function evaluateTotpCode({
  secret,
  code,
  now,
  lastUsedStep,
}: TotpAttempt): TotpVerdict {
  const currentStep = TOTP.counter({ timestamp: now });
  const stepOffset = HOTP.validate({
    token: code,
    secret: Secret.fromBase32(secret),
    counter: currentStep,
    window: 1,
  });
  if (stepOffset === null) {
    return { type: 'wrong' };
  }
  const step = currentStep + stepOffset;
  if (step > currentStep) {
    return { type: 'early' };
  }
  if (step < TOTP.counter({ timestamp: now - TRANSIT_ALLOWANCE_MS })) {
    return { type: 'expired' };
  }
  return step <= lastUsedStep ? { type: 'used' } : { type: 'accepted', step };
}
