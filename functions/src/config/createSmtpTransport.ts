import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../../../domain/time/duration';
import type { MailTransport } from '../mail/mailTransport';

/** nodemailer's default timeouts are longer than a function may run. */
const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

/** Sends nothing, not even the credentials, to a server without TLS. */
export function createSmtpTransport(url: string): MailTransport {
  return createTransport({
    url,
    requireTLS: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}
