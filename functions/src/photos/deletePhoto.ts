import type { ServerDependencies } from '../core/dependencies';
import { getDocumentRef } from '../core/firestore';

/** Deletes the file first, so that a failure leaves a record to retry from. */
export async function deletePhoto(
  { firestore, photoStorage }: ServerDependencies,
  photoRef: string,
): Promise<void> {
  await photoStorage.deleteFile(photoRef);
  await getDocumentRef(firestore, 'photos', photoRef).delete();
}
