import type { Enquiry } from '../../../domain/support/types';
import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { assertNotOwnAccount } from '../staff/assertNotOwnAccount';
import { recordStaffAction } from '../staff/auditLog';

export const closeEnquiry: CallHandler<'closeEnquiry'> = (
  { enquiryId },
  context,
) =>
  runTransaction(context, async scope => {
    const enquiry = await requireDocument(scope, 'enquiries', enquiryId);
    assertNotOwnAccount(context.caller, enquiry.userId);
    if (enquiry.state === 'closed') {
      return enquiry;
    }
    const closedEnquiry: Enquiry = { ...enquiry, state: 'closed' };
    setDocument(scope, 'enquiries', closedEnquiry);
    recordStaffAction(scope, context.caller, {
      category: 'support',
      summary: 'Closed an enquiry',
      userId: enquiry.userId,
      recordId: enquiryId,
    });
    return closedEnquiry;
  });
