import { createHash, randomBytes } from 'node:crypto';
import { base32crockford } from '@scure/base';

const RECOVERY_CODE_COUNT = 10;

/** 80 bits: too many to search, so an unsalted fast hash is enough. */
const RECOVERY_CODE_BYTES = 10;

export function hashRecoveryCode(recoveryCode: string): string {
  return createHash('sha256').update(recoveryCode).digest('hex');
}

export function generateRecoveryCodes(): string[] {
  return Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    base32crockford.encode(randomBytes(RECOVERY_CODE_BYTES)),
  );
}
