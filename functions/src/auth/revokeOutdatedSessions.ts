import { querySessions } from '../../../domain/auth/queries';
import type { Session } from '../../../domain/auth/types';
import { SECOND_MS } from '../../../domain/time/duration';
import type { ServerDependencies } from '../core/dependencies';
import { readPages } from '../core/firestore';
import { deleteDocument, runTransaction } from '../core/transaction';
import { getAuthTimes } from './passwordChangeTime';

/** Auth's limit for the identifiers of one `getUsers` call. */
const SESSION_PAGE_SIZE = 100;

/** `changePassword` renews its caller's session just after it updates Auth. */
const RENEWAL_GRACE_PERIOD_MS = 10 * SECOND_MS;

/** Deletes the sessions that are older than their user's password. */
export async function revokeOutdatedSessions(
  dependencies: ServerDependencies,
): Promise<void> {
  const cutoffTime = dependencies.clock.now() - RENEWAL_GRACE_PERIOD_MS;
  const pages = readPages(dependencies, querySessions(), SESSION_PAGE_SIZE);
  for await (const sessions of pages) {
    const { users: authUsers } = await dependencies.auth.getUsers(
      sessions.map(session => ({ uid: session.userId })),
    );
    const isOutdated = ({ userId, createdAt }: Session) => {
      const authUser = authUsers.find(({ uid }) => uid === userId);
      const revokedAt = authUser && getAuthTimes(authUser).revokedAt;
      return (
        revokedAt !== undefined &&
        createdAt < revokedAt &&
        revokedAt <= cutoffTime
      );
    };
    const outdatedSessions = sessions.filter(isOutdated);
    if (outdatedSessions.length > 0) {
      await runTransaction(dependencies, scope =>
        outdatedSessions.forEach(({ id }) =>
          deleteDocument(scope, 'sessions', id),
        ),
      );
    }
  }
}
