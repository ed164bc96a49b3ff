import type { kycContract } from '../../../domain/kyc/contract';
import type { ServerArea } from '../core/serverArea';
import { createPhotoUpload } from '../photos/createPhotoUpload';
import { deleteUnusedPhotos } from '../photos/deleteUnusedPhotos';

export const kycArea: ServerArea<typeof kycContract> = {
  createHandlers: () => ({ createPhotoUpload }),
  schedules: { deleteUnusedPhotos },
};
