import { RefusalError } from '../../../domain/core/RefusalError';
import { MAX_PHOTO_SIZE_BYTES } from '../../../domain/photos/limits';
import type { PhotoPurpose } from '../../../domain/photos/types';
import { readDocument } from '../core/firestore';
import { setDocument, type TransactionScope } from '../core/transaction';
import type { PhotoStorage } from './photoStorage';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

interface PhotoReference {
  userId: string;
  photoRef: string;
  purpose: PhotoPurpose;
}

async function findFileRefusal(storage: PhotoStorage, photoRef: string) {
  const sizeBytes = await storage.readSizeBytes(photoRef);
  if (sizeBytes === undefined) {
    return 'photo_not_found';
  }
  if (sizeBytes === 0) {
    return 'photo_empty';
  }
  if (sizeBytes > MAX_PHOTO_SIZE_BYTES) {
    return 'photo_too_large';
  }
  const signature = await storage.readLeadingBytes(
    photoRef,
    JPEG_SIGNATURE.length,
  );
  return signature.equals(JPEG_SIGNATURE) ? undefined : 'photo_not_jpeg';
}

/**
 * Refuses unless `photoRef` is a JPEG that `userId` uploaded for `purpose`.
 * Returns the write that exempts the photo from `deleteUnusedPhotos`.
 */
export async function preparePhotoAcceptance(
  scope: TransactionScope,
  { userId, photoRef, purpose }: PhotoReference,
): Promise<() => void> {
  const photo = await readDocument(scope, 'photos', photoRef);
  if (photo?.userId !== userId || photo.purpose !== purpose) {
    throw new RefusalError('photo_not_found', { purpose });
  }
  const refusal = await findFileRefusal(scope.photoStorage, photoRef);
  if (refusal) {
    throw new RefusalError(refusal, { purpose });
  }
  return () => setDocument(scope, 'photos', { ...photo, state: 'accepted' });
}
