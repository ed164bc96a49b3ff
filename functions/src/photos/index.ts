import type { photosContract } from '../../../domain/photos/contract';
import type { ServerArea } from '../core/serverArea';
import { createPhotoUpload } from './createPhotoUpload';
import { deleteUnusedPhotos } from './deleteUnusedPhotos';

export const photosArea: ServerArea<typeof photosContract> = {
  createHandlers: () => ({ createPhotoUpload }),
  schedules: { deleteUnusedPhotos },
};
