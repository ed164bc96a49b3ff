import type { QuerySpec } from '../core/query';
import type { EpochMs } from '../time/duration';
import { MAX_PHOTO_UPLOADS_PER_HOUR } from './limits';

export function queryUserPhotosSince(
  userId: string,
  since: EpochMs,
): QuerySpec<'photos'> {
  return {
    collection: 'photos',
    filters: [
      ['userId', '==', userId],
      ['createdAt', '>', since],
    ],
    orderBy: [['createdAt', 'asc']],
    limit: MAX_PHOTO_UPLOADS_PER_HOUR,
  };
}

export function queryUnusedPhotos(createdBefore: EpochMs): QuerySpec<'photos'> {
  return {
    collection: 'photos',
    filters: [
      ['state', '==', 'requested'],
      ['createdAt', '<', createdBefore],
    ],
    orderBy: [['createdAt', 'asc']],
  };
}
