import type { User } from '../../../domain/auth/types';
import type { EpochMs } from '../../../domain/time/duration';
import {
  deleteDocument,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import { prepareSecurityMail } from './securityMail';
import { prepareSessionRevocation } from './sessionRevocation';

/** `mfaResetAt` blocks withdrawals for 24 hours. */
export function markMfaReset(user: User, now: EpochMs): User {
  return {
    ...user,
    mfaEnabled: false,
    mfaResetAt: now,
    actionMfaLockedUntil: undefined,
  };
}

/**
 * Reads what a reset by staff needs, and returns the write. That write removes
 * the secret and recovery codes, revokes every session, stores `user` as reset
 * and sends the e-mail. The user's next sign-in enrols again.
 */
export async function prepareMfaReset(
  scope: TransactionScope,
  user: User,
): Promise<() => void> {
  const revokeSessions = await prepareSessionRevocation(scope, user.id);
  const sendSecurityMail = await prepareSecurityMail(scope, user);
  return () => {
    deleteDocument(scope, 'mfaCredentials', user.id);
    setDocument(scope, 'users', markMfaReset(user, scope.now));
    revokeSessions();
    sendSecurityMail({ type: 'mfa_reset' });
  };
}
