import { RefusalError } from '../../../domain/core/RefusalError';
import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction } from '../core/transaction';
import { recordStaffAction } from '../staff/auditLog';

export const getEnquiryAttachmentUrl: CallHandler<
  'getEnquiryAttachmentUrl'
> = async ({ enquiryId }, context) => {
  const enquiry = await requireDocument(context, 'enquiries', enquiryId);
  if (!enquiry.attachmentRef) {
    throw new RefusalError('not_found');
  }
  await runTransaction(context, scope =>
    recordStaffAction(scope, context.caller, {
      category: 'support',
      summary: 'Viewed the screenshot of an enquiry',
      userId: enquiry.userId,
      recordId: enquiryId,
    }),
  );
  return {
    url: await context.photoStorage.createViewUrl(enquiry.attachmentRef),
  };
};
