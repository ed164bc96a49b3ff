import { randomUUID } from 'node:crypto';
import {
  NO_MFA_FAILURES,
  addMfaFailure,
  countRemainingAttempts,
  findLockoutEnd,
} from '../../../domain/auth/mfaAttempts';
import type { MfaCredential, MfaPurpose } from '../../../domain/auth/types';
import { RefusalError } from '../../../domain/core/RefusalError';
import type { ServerDependencies } from '../core/dependencies';
import {
  runTransaction,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import { createKeyedQueue } from './keyedQueue';
import { requireMfaAccount, type MfaAccount } from './mfaCredential';
import { decryptSecret } from './secretEncryption';
import { prepareSecurityMail, type SendSecurityMail } from './securityMail';
import { evaluateTotpCode } from './totp';

/**
 * Concurrent transactions on one credential abort each other and retry for
 * seconds. This queue only avoids that delay: the transaction keeps the count.
 */
const enqueueAttempt = createKeyedQueue();

/** One try of a code, by a user who is not locked out for `purpose`. */
export interface MfaAttempt extends MfaAccount {
  scope: TransactionScope;
  purpose: MfaPurpose;
  sendSecurityMail: SendSecurityMail;
}

/**
 * Runs `operation` in a transaction, which serialises a user's attempts.
 * `operation` returns its refusal: a thrown one would roll back the counter.
 */
export async function runMfaAttempt<Result>(
  dependencies: ServerDependencies,
  { userId, purpose }: { userId: string; purpose: MfaPurpose },
  operation: (attempt: MfaAttempt) => Promise<Result | RefusalError>,
): Promise<Result> {
  async function runOperation(scope: TransactionScope) {
    const { user, credential } = await requireMfaAccount(scope, userId);
    const retryAt = findLockoutEnd(credential.attempts[purpose], scope.now);
    if (retryAt !== undefined) {
      throw new RefusalError('mfa_locked', { retryAt });
    }
    const sendSecurityMail = await prepareSecurityMail(scope, user);
    return operation({ scope, purpose, user, credential, sendSecurityMail });
  }

  const outcome = await enqueueAttempt(userId, () =>
    runTransaction(dependencies, runOperation),
  );
  if (outcome instanceof RefusalError) {
    throw outcome;
  }
  return outcome;
}

/** Counts a wrong code, and returns the refusal for it. */
export function recordMfaFailure(
  { scope, purpose, user, credential, sendSecurityMail }: MfaAttempt,
  errorCode: 'mfa_code_wrong' | 'recovery_code_wrong',
): RefusalError {
  const attempts = addMfaFailure(credential.attempts[purpose], scope.now);
  setDocument(scope, 'mfaCredentials', {
    ...credential,
    attempts: { ...credential.attempts, [purpose]: attempts },
  });
  const { lockedUntil } = attempts;
  if (lockedUntil === undefined) {
    return new RefusalError(errorCode, {
      remainingAttemptCount: countRemainingAttempts(attempts),
    });
  }

  setDocument(scope, 'mfaLockouts', {
    id: randomUUID(),
    userId: user.id,
    purpose,
    createdAt: scope.now,
  });
  if (purpose === 'action') {
    setDocument(scope, 'users', { ...user, actionMfaLockedUntil: lockedUntil });
  }
  sendSecurityMail({ type: 'mfa_locked' });
  return new RefusalError('mfa_locked', { retryAt: lockedUntil });
}

/**
 * Checks `code` and stores the outcome. Returns the stored credential, in
 * which the code is used and `encryptedSecret` is the secret, or the refusal.
 */
export function consumeTotpCode(
  attempt: MfaAttempt,
  code: string,
  encryptedSecret = attempt.credential.encryptedSecret,
): MfaCredential | RefusalError {
  const { scope, purpose, credential } = attempt;
  const isCurrentSecret = encryptedSecret === credential.encryptedSecret;
  const verdict = evaluateTotpCode({
    secret: decryptSecret(scope.settings, credential.id, encryptedSecret),
    code,
    now: scope.now,
    lastUsedStep: isCurrentSecret ? credential.lastUsedStep : 0,
  });
  if (verdict.type === 'wrong') {
    return recordMfaFailure(attempt, 'mfa_code_wrong');
  }
  if (verdict.type !== 'accepted') {
    // The write makes this attempt conflict with concurrent guesses. Without
    // it, any number of guesses could search for the next step's code.
    setDocument(scope, 'mfaCredentials', credential);
    return new RefusalError(`mfa_code_${verdict.type}`);
  }
  const usedCredential = {
    ...credential,
    encryptedSecret,
    lastUsedStep: verdict.step,
    attempts: { ...credential.attempts, [purpose]: NO_MFA_FAILURES },
  };
  setDocument(scope, 'mfaCredentials', usedCredential);
  return usedCredential;
}
