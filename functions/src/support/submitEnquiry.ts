import { RefusalError } from '../../../domain/core/RefusalError';
import { queryUserEnquiries } from '../../../domain/support/queries';
import { MAX_ENQUIRIES_PER_DAY } from '../../../domain/support/schemas';
import type { Enquiry } from '../../../domain/support/types';
import { DAY_MS } from '../../../domain/time/duration';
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
import { enqueueMail } from '../mail/enqueueMail';
import { preparePhotoAcceptance } from '../photos/acceptPhoto';
import { createEnquiryMail } from './enquiryMail';

/** The limit applies to any period of 24 hours. */
async function assertBelowDailyLimit(scope: TransactionScope, userId: string) {
  const latestEnquiries = await readQuery(
    scope,
    queryUserEnquiries(userId, MAX_ENQUIRIES_PER_DAY),
  );
  const oldestCounted = latestEnquiries[MAX_ENQUIRIES_PER_DAY - 1];
  const retryAt = oldestCounted && oldestCounted.createdAt + DAY_MS;
  if (retryAt !== undefined && scope.now < retryAt) {
    throw new RefusalError('enquiry_daily_limit', { retryAt });
  }
}

export const submitEnquiry: CallHandler<'submitEnquiry'> = (
  request,
  context,
) => {
  const { idempotencyKey, ...fields } = request;
  const { userId, user } = context.caller;
  const id = deriveDocumentId('enquiry', userId, idempotencyKey);
  return runTransaction(context, async scope => {
    const storedEnquiry = await readFirstResult(
      scope,
      'enquiries',
      id,
      request,
    );
    if (storedEnquiry) {
      return storedEnquiry;
    }
    await assertBelowDailyLimit(scope, userId);
    if (fields.attachmentRef) {
      const acceptScreenshot = await preparePhotoAcceptance(scope, {
        userId,
        photoRef: fields.attachmentRef,
        purpose: 'enquiry',
      });
      acceptScreenshot();
    }

    const enquiry: Enquiry = {
      ...fields,
      id,
      userId,
      state: 'open',
      createdAt: scope.now,
      requestHash: hashRequest(request),
    };
    createDocument(scope, 'enquiries', enquiry);
    enqueueMail(scope, {
      ...createEnquiryMail(enquiry, user.email),
      to: scope.settings.supportMailAddress,
      replyTo: user.email,
    });
    return enquiry;
  });
};
