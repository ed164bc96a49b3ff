import { randomUUID } from 'node:crypto';
import type { SignInResult } from '../../../domain/auth/types';
import type { ErrorCode } from '../../../domain/contract';
import type { RefusalError } from '../../../domain/core/RefusalError';
import { createDocument } from '../core/transaction';
import type { MfaAttempt } from './mfaAttempt';

const RESULT_BY_ERROR_CODE: Partial<Record<ErrorCode, SignInResult>> = {
  mfa_code_wrong: 'wrong_code',
  recovery_code_wrong: 'wrong_code',
  mfa_locked: 'locked',
};

export function recordSignInEvent(
  { scope, user }: MfaAttempt,
  deviceName: string,
  result: SignInResult,
): void {
  createDocument(scope, 'signInEvents', {
    id: randomUUID(),
    userId: user.id,
    deviceName,
    result,
    createdAt: scope.now,
  });
}

/** Records `refusal` only if it counted as a failed attempt. */
export function recordSignInRefusal(
  attempt: MfaAttempt,
  deviceName: string,
  refusal: RefusalError,
): void {
  const result = RESULT_BY_ERROR_CODE[refusal.code];
  if (result) {
    recordSignInEvent(attempt, deviceName, result);
  }
}
