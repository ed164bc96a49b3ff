import { queryExpiredNotifications } from '../../../domain/notifications/queries';
import { deleteMatches } from '../core/deleteMatches';
import type { ServerDependencies } from '../core/dependencies';

export async function deleteExpiredNotifications(
  dependencies: ServerDependencies,
): Promise<void> {
  await deleteMatches(
    dependencies,
    queryExpiredNotifications(dependencies.clock.now()),
  );
}
