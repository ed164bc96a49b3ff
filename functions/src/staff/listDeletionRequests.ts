import { queryDeletionRequests } from '../../../domain/staff/queries';
import {
  findDeletionObstacles,
  readObstacleRecords,
} from '../account/deletionObstacles';
import type { CallHandler } from '../core/serverArea';
import { readStaffPage } from './staffPage';

/** A deposit can arrive after a request, so obstacles are read again. */
export const listDeletionRequests: CallHandler<'listDeletionRequests'> = async (
  { cursor },
  context,
) => {
  const page = await readStaffPage(context, queryDeletionRequests(), cursor);
  if (page.items.length === 0) {
    return { items: [] };
  }
  const userIds = page.items.map(user => user.id);
  const records = await readObstacleRecords(context, userIds);
  const items = page.items.map(user => ({
    ...user,
    obstacles: findDeletionObstacles(records, user.id),
  }));
  return { ...page, items };
};
