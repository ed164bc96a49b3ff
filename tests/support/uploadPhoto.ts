import { randomUUID } from 'node:crypto';
import { SPECIMEN_JPEGS } from '../../dev/photos/specimenJpegs';
import { uploadFile } from '../../dev/photos/uploadFile';
import type { PhotoPurpose } from '../../domain/photos/types';
import type { TestSession } from './TestExchange';

export function requestPhotoUpload(user: TestSession, purpose: PhotoPurpose) {
  return user.call('createPhotoUpload', {
    idempotencyKey: randomUUID(),
    purpose,
  });
}

/** Uploads as the app does, and returns the photo reference. */
export async function uploadPhoto(
  user: TestSession,
  purpose: PhotoPurpose,
  content = SPECIMEN_JPEGS[purpose],
): Promise<string> {
  const upload = await requestPhotoUpload(user, purpose);
  await uploadFile(upload, content);
  return upload.photoRef;
}
