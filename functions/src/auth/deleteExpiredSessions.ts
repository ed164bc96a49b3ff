import { queryExpiredSessions } from '../../../domain/auth/queries';
import type { ServerDependencies } from '../core/dependencies';
import { readPages } from '../core/firestore';
import { deleteDocument, runTransaction } from '../core/transaction';

const PAGE_SIZE = 400;

/** An open listener outlives `expiresAt`; deleting the session closes it. */
export async function deleteExpiredSessions(
  dependencies: ServerDependencies,
): Promise<void> {
  const query = queryExpiredSessions(dependencies.clock.now());
  for await (const sessions of readPages(dependencies, query, PAGE_SIZE)) {
    await runTransaction(dependencies, scope =>
      sessions.forEach(({ id }) => deleteDocument(scope, 'sessions', id)),
    );
  }
}
