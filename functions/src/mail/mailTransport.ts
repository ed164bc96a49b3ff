import type { SendMailOptions } from 'nodemailer';

/** The part of a nodemailer transport that the outbox uses. */
export interface MailTransport {
  sendMail(message: SendMailOptions): Promise<unknown>;
}
