import { queryExpiredSessions } from '../../../domain/auth/queries';
import { deleteMatches } from '../core/deleteMatches';
import type { ServerDependencies } from '../core/dependencies';

/** An open listener outlives `expiresAt`; deleting the session closes it. */
export async function deleteExpiredSessions(
  dependencies: ServerDependencies,
): Promise<void> {
  await deleteMatches(
    dependencies,
    queryExpiredSessions(dependencies.clock.now()),
  );
}
