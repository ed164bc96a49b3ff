import { RefusalError } from '../../../domain/core/RefusalError';
import type { Enquiry } from '../../../domain/support/types';
import { readDocument, requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { enqueueMail } from '../mail/enqueueMail';
import { readMailLanguage } from '../mail/readMailLanguage';
import { addNotification } from '../notifications/addNotification';
import { assertNotOwnAccount } from '../staff/assertNotOwnAccount';
import { recordStaffAction } from '../staff/auditLog';
import { createReplyMail } from './enquiryMail';

export const answerEnquiry: CallHandler<'answerEnquiry'> = (
  { enquiryId, reply },
  context,
) =>
  runTransaction(context, async scope => {
    const enquiry = await requireDocument(scope, 'enquiries', enquiryId);
    const { userId, subject } = enquiry;
    assertNotOwnAccount(context.caller, userId);
    if (enquiry.reply === reply) {
      return enquiry;
    }
    if (enquiry.state !== 'open') {
      throw new RefusalError('already_decided');
    }
    const user = await readDocument(scope, 'users', userId);
    const language = await readMailLanguage(scope, userId);

    const answeredEnquiry: Enquiry = {
      ...enquiry,
      state: 'answered',
      reply,
      repliedAt: scope.now,
    };
    setDocument(scope, 'enquiries', answeredEnquiry);
    if (user) {
      addNotification(scope, userId, {
        type: 'enquiry_reply',
        enquiryId,
        subject,
      });
      enqueueMail(scope, {
        ...createReplyMail(subject, reply, language),
        to: user.email,
        replyTo: scope.settings.supportMailAddress,
      });
    }
    recordStaffAction(scope, context.caller, {
      category: 'support',
      summary: 'Answered an enquiry',
      userId,
      recordId: enquiryId,
    });
    return answeredEnquiry;
  });
