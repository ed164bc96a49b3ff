import type { User } from '../../../domain/auth/types';
import type { Language } from '../../../domain/reference/types';
import type { EpochMs } from '../../../domain/time/duration';
import type { TransactionScope } from '../core/transaction';
import { enqueueMail } from '../mail/enqueueMail';
import { readMailLanguage } from '../mail/readMailLanguage';
import { SECURITY_MAIL_LABELS, SECURITY_MAIL_TEXT } from './securityMailText';

interface SecurityEvent {
  type: keyof typeof SECURITY_MAIL_TEXT;
  deviceName?: string;
}

export type SendSecurityMail = (event: SecurityEvent) => void;

function composeSecurityMail(
  { type, deviceName }: SecurityEvent,
  language: Language,
  time: EpochMs,
) {
  const labels = SECURITY_MAIL_LABELS[language];
  const [subject, body] = SECURITY_MAIL_TEXT[type][language];
  const kstTime = new Date(time).toLocaleString(language, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: 'Asia/Seoul',
  });
  const lines = [
    body,
    '',
    `${labels.time}: ${kstTime} (KST)`,
    ...(deviceName ? [`${labels.device}: ${deviceName}`] : []),
    '',
    labels.warning,
  ];
  return { subject: `[${labels.sender}] ${subject}`, text: lines.join('\n') };
}

/** Reads the user's language, and returns the write that enqueues a mail. */
export async function prepareSecurityMail(
  scope: TransactionScope,
  user: Pick<User, 'id' | 'email'>,
): Promise<SendSecurityMail> {
  const language = await readMailLanguage(scope, user.id);
  return event =>
    enqueueMail(scope, {
      to: user.email,
      ...composeSecurityMail(event, language, scope.now),
    });
}
