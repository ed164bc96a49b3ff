import { queryDeletionRequests } from '../../../domain/staff/queries';
import { readDeletionObstacles } from '../account/deletionObstacles';
import type { CallHandler } from '../core/serverArea';
import { readStaffPage } from './staffPage';

/** A deposit can arrive after a request, so obstacles are read again. */
export const listDeletionRequests: CallHandler<'listDeletionRequests'> = async (
  { cursor },
  context,
) => {
  const page = await readStaffPage(context, queryDeletionRequests(), cursor);
  const items = await Promise.all(
    page.items.map(async user => ({
      ...user,
      obstacles: await readDeletionObstacles(context, user.id),
    })),
  );
  return { ...page, items };
};
