import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction } from '../core/transaction';
import { recordStaffAction } from '../staff/auditLog';

export const getKycPhotoUrls: CallHandler<'getKycPhotoUrls'> = async (
  { submissionId },
  context,
) => {
  const { userId, idPhotoRef, selfieRef } = await requireDocument(
    context,
    'kycSubmissions',
    submissionId,
  );
  await runTransaction(context, scope =>
    recordStaffAction(scope, context.caller, {
      category: 'identity',
      summary: 'Viewed identity photos',
      userId,
      recordId: submissionId,
    }),
  );
  const [idPhotoUrl, selfieUrl] = await Promise.all([
    context.photoStorage.createViewUrl(idPhotoRef),
    context.photoStorage.createViewUrl(selfieRef),
  ]);
  return { idPhotoUrl, selfieUrl };
};
