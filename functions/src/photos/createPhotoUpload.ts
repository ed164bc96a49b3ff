import { RefusalError } from '../../../domain/core/RefusalError';
import { MAX_PHOTO_UPLOADS_PER_HOUR } from '../../../domain/photos/limits';
import { queryUserPhotosSince } from '../../../domain/photos/queries';
import { HOUR_MS } from '../../../domain/time/duration';
import { readQuery } from '../core/firestore';
import {
  deriveDocumentId,
  hashRequest,
  readFirstResult,
} from '../core/idempotency';
import type { CallHandler } from '../core/serverArea';
import {
  createDocument,
  runTransaction,
  type TransactionScope,
} from '../core/transaction';

async function assertBelowHourlyLimit(scope: TransactionScope, userId: string) {
  const photos = await readQuery(
    scope,
    queryUserPhotosSince(userId, scope.now - HOUR_MS),
  );
  const [oldestPhoto] = photos;
  if (oldestPhoto && photos.length >= MAX_PHOTO_UPLOADS_PER_HOUR) {
    throw new RefusalError('photo_upload_limit', {
      retryAt: oldestPhoto.createdAt + HOUR_MS,
    });
  }
}

/** A repeated key gets a new URL for the same write-once file. */
export const createPhotoUpload: CallHandler<'createPhotoUpload'> = async (
  request,
  context,
) => {
  const { userId } = context.caller;
  const photoRef = deriveDocumentId('photo', userId, request.idempotencyKey);

  await runTransaction(context, async scope => {
    if (await readFirstResult(scope, 'photos', photoRef, request)) {
      return;
    }
    await assertBelowHourlyLimit(scope, userId);
    createDocument(scope, 'photos', {
      id: photoRef,
      userId,
      purpose: request.purpose,
      state: 'requested',
      requestHash: hashRequest(request),
      createdAt: scope.now,
    });
  });

  const target = await context.photoStorage.createUploadTarget(photoRef);
  return { photoRef, ...target };
};
