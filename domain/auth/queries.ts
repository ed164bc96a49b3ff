import type { QuerySpec } from '../core/query';
import type { EpochMs } from '../time/duration';

/** Sign-in keeps the result within `MAX_SESSIONS_PER_USER`. */
export function queryUserSessions(userId: string): QuerySpec<'sessions'> {
  return { collection: 'sessions', filters: [['userId', '==', userId]] };
}

/** The caller pages it. */
export function querySessions(): QuerySpec<'sessions'> {
  return { collection: 'sessions' };
}

export function queryExpiredSessions(now: EpochMs): QuerySpec<'sessions'> {
  return {
    collection: 'sessions',
    filters: [['expiresAt', '<=', now]],
    orderBy: [['expiresAt', 'asc']],
  };
}

export function querySignInEvents(userId: string): QuerySpec<'signInEvents'> {
  return {
    collection: 'signInEvents',
    filters: [['userId', '==', userId]],
    orderBy: [['createdAt', 'desc']],
  };
}

export function queryMfaLockoutsSince(time: EpochMs): QuerySpec<'mfaLockouts'> {
  return {
    collection: 'mfaLockouts',
    filters: [['createdAt', '>=', time]],
    orderBy: [['createdAt', 'asc']],
  };
}
