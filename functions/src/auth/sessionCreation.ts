import { queryUserSessions } from '../../../domain/auth/queries';
import {
  MAX_SESSIONS_PER_USER,
  SESSION_IDLE_TIMEOUT_MS,
} from '../../../domain/auth/sessionPolicy';
import type { Session } from '../../../domain/auth/types';
import type { EpochMs } from '../../../domain/time/duration';
import { readQuery } from '../core/firestore';
import {
  createDocument,
  deleteDocument,
  type TransactionScope,
} from '../core/transaction';

/**
 * Reads the user's sessions, and returns the write that adds `session` and
 * revokes those older than `passwordChangedAt` or beyond the limit.
 */
export async function prepareSessionCreation(
  scope: TransactionScope,
  session: Pick<Session, 'id' | 'userId' | 'deviceName'>,
  passwordChangedAt: EpochMs,
): Promise<() => void> {
  const sessions = await readQuery(scope, queryUserSessions(session.userId));
  const retainedSessions = sessions
    .filter(({ createdAt }) => createdAt >= passwordChangedAt)
    .sort((a, b) => b.expiresAt - a.expiresAt)
    .slice(0, MAX_SESSIONS_PER_USER - 1);
  return () => {
    sessions
      .filter(oldSession => !retainedSessions.includes(oldSession))
      .forEach(({ id }) => deleteDocument(scope, 'sessions', id));
    createDocument(scope, 'sessions', {
      ...session,
      createdAt: scope.now,
      expiresAt: scope.now + SESSION_IDLE_TIMEOUT_MS,
    });
  };
}
