import { queryUserSessions } from '../../../domain/auth/queries';
import { readQuery } from '../core/firestore';
import { deleteDocument, type TransactionScope } from '../core/transaction';

/** Reads the user's sessions, and returns the write that revokes them. */
export async function prepareSessionRevocation(
  scope: TransactionScope,
  userId: string,
  exceptSessionId?: string,
): Promise<() => void> {
  const sessions = await readQuery(scope, queryUserSessions(userId));
  return () =>
    sessions
      .filter(session => session.id !== exceptSessionId)
      .forEach(session => deleteDocument(scope, 'sessions', session.id));
}
