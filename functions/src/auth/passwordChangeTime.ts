import type { UserRecord } from 'firebase-admin/auth';
import type { User } from '../../../domain/auth/types';
import { RefusalError } from '../../../domain/core/RefusalError';
import { SECOND_MS, type EpochMs } from '../../../domain/time/duration';
import type { PasswordCaller, SessionCaller } from '../core/authorizeCaller';
import type { ServerDependencies } from '../core/dependencies';
import { getDocumentRef } from '../core/firestore';

/** Auth also sets `tokensValidAfterTime` when it creates the user. */
const CREATION_TOLERANCE_MS = 2 * SECOND_MS;

type AuthDependency = Pick<ServerDependencies, 'auth'>;

export function getAuthTimes(authUser: UserRecord) {
  const { creationTime } = authUser.metadata;
  const validAfter = Date.parse(authUser.tokensValidAfterTime ?? creationTime);
  const isRevocation =
    validAfter - Date.parse(creationTime) > CREATION_TOLERANCE_MS;
  return { validAfter, revokedAt: isRevocation ? validAfter : undefined };
}

async function readAuthTimes({ auth }: AuthDependency, userId: string) {
  const [authUser] = (await auth.getUsers([{ uid: userId }])).users;
  if (!authUser || authUser.disabled) {
    throw new RefusalError('sign_in_required');
  }
  return getAuthTimes(authUser);
}

/**
 * Returns when Auth last revoked the user's tokens, which it does for every
 * password change, including those by reset e-mail and by the client SDK.
 */
export async function readTokenRevocationTime(
  dependencies: AuthDependency,
  userId: string,
): Promise<EpochMs | undefined> {
  return (await readAuthTimes(dependencies, userId)).revokedAt;
}

/** Returns the time of the latest password change by any route, if any. */
export async function readPasswordChangeTime(
  dependencies: AuthDependency,
  user: User,
): Promise<EpochMs | undefined> {
  const changeTimes = [
    user.passwordChangedAt,
    await readTokenRevocationTime(dependencies, user.id),
  ].filter(time => time !== undefined);
  return changeTimes.length > 0 ? Math.max(...changeTimes) : undefined;
}

/** Revokes and refuses a session that is older than the current password. */
export async function assertSessionPostdatesPassword(
  dependencies: ServerDependencies,
  { session }: SessionCaller,
): Promise<void> {
  const revokedAt = await readTokenRevocationTime(dependencies, session.userId);
  if (revokedAt !== undefined && session.createdAt < revokedAt) {
    await getDocumentRef(
      dependencies.firestore,
      'sessions',
      session.id,
    ).delete();
    throw new RefusalError('session_required');
  }
}

/**
 * Refuses a token that the current password did not issue: one from an older
 * password, or a revoked session's own token, which Auth keeps refreshing.
 * Returns the result of `readTokenRevocationTime`.
 */
export async function verifyPasswordToken(
  dependencies: ServerDependencies,
  { userId, token }: PasswordCaller,
): Promise<EpochMs | undefined> {
  const { validAfter, revokedAt } = await readAuthTimes(dependencies, userId);
  if (
    token.firebase.sign_in_provider !== 'password' ||
    token.auth_time * SECOND_MS < validAfter
  ) {
    throw new RefusalError('sign_in_required');
  }
  return revokedAt;
}
