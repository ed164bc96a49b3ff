import { RefusalError } from '../../../domain/core/RefusalError';
import { hasMinimumAge } from '../../../domain/kyc/minimumAge';
import { getSubmittedBankAccount } from '../../../domain/kyc/submittedBankAccount';
import type { KycSubmission } from '../../../domain/kyc/types';
import { findBank } from '../../../domain/reference/banks';
import { requireDocument } from '../core/firestore';
import {
  deriveDocumentId,
  hashRequest,
  readFirstResult,
} from '../core/idempotency';
import type { CallHandler } from '../core/serverArea';
import {
  createDocument,
  runTransaction,
  setDocument,
} from '../core/transaction';
import { preparePhotoAcceptance } from '../photos/acceptPhoto';
import { assertBankAccountAvailable } from './bankAccountClaims';

export const submitKyc: CallHandler<'submitKyc'> = (request, context) => {
  const { userId } = context.caller;
  const { idempotencyKey, ...fields } = request;
  const submissionId = deriveDocumentId('kyc', userId, idempotencyKey);

  return runTransaction(context, async scope => {
    const firstResult = await readFirstResult(
      scope,
      'kycSubmissions',
      submissionId,
      request,
    );
    if (firstResult) {
      return firstResult;
    }

    const user = await requireDocument(scope, 'users', userId);
    if (user.kycState === 'pending' || user.kycState === 'approved') {
      throw new RefusalError(`kyc_already_${user.kycState}`);
    }
    if (!hasMinimumAge(fields.birthDate, scope.now)) {
      throw new RefusalError('age_below_minimum', { field: 'birthDate' });
    }
    await assertBankAccountAvailable(
      scope,
      userId,
      getSubmittedBankAccount(fields),
    );
    const acceptIdPhoto = await preparePhotoAcceptance(scope, {
      userId,
      photoRef: fields.idPhotoRef,
      purpose: 'id_photo',
    });
    const acceptSelfie = await preparePhotoAcceptance(scope, {
      userId,
      photoRef: fields.selfieRef,
      purpose: 'selfie',
    });

    const submission: KycSubmission = {
      ...fields,
      id: submissionId,
      userId,
      bankName: findBank(fields.bankCode)?.name ?? fields.bankCode,
      state: 'pending',
      requestHash: hashRequest(request),
      submittedAt: scope.now,
    };
    acceptIdPhoto();
    acceptSelfie();
    createDocument(scope, 'kycSubmissions', submission);
    setDocument(scope, 'users', {
      ...user,
      kycState: 'pending',
      kycRejectReason: undefined,
    });
    return submission;
  });
};
