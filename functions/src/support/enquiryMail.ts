import type { Mail } from '../../../domain/mail/types';
import type { Language } from '../../../domain/reference/types';
import type { Enquiry } from '../../../domain/support/types';

type MailContent = Pick<Mail, 'subject' | 'text'>;

/** The customer's own text comes last, so it cannot pose as a field. */
export function createEnquiryMail(
  enquiry: Enquiry,
  customerEmail: string,
): MailContent {
  return {
    subject: `[Enquiry: ${enquiry.category}] ${enquiry.subject}`,
    text: [
      `Customer: ${customerEmail}`,
      `Enquiry id: ${enquiry.id}`,
      `Screenshot: ${enquiry.attachmentRef ? 'in the back office' : 'none'}`,
      'Answer in the back office, so that the reply appears in the app.',
      '',
      enquiry.body,
    ].join('\n'),
  };
}

const REPLY_MAIL_TEXT = {
  en: {
    subjectPrefix: '[Naru] Reply to your enquiry',
    footer: 'You can also read this reply in the Naru app, under Support.',
  },
  ko: {
    subjectPrefix: '[나루] 문의에 답변드립니다',
    footer: '나루 앱의 고객센터에서도 답변을 확인하실 수 있습니다.',
  },
};

export function createReplyMail(
  enquirySubject: string,
  reply: string,
  language: Language,
): MailContent {
  const { subjectPrefix, footer } = REPLY_MAIL_TEXT[language];
  return {
    subject: `${subjectPrefix}: ${enquirySubject}`,
    text: `${reply}\n\n${footer}`,
  };
}
