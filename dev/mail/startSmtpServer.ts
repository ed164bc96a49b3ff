import { simpleParser } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../environment/ports';
import type { ReceivedMail } from './types';

const MAX_STORED_MAIL_COUNT = 200;

/** Keeps mail in memory and forwards none. Port 0 takes any free port. */
export async function startSmtpServer(port = 0) {
  let receivedMail: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData(stream, { envelope }, finishMessage) {
      simpleParser(stream).then(parsedMail => {
        const mail: ReceivedMail = {
          id: randomUUID(),
          receivedAt: Date.now(),
          to: envelope.rcptTo.map(({ address }) => address).join(', '),
          replyTo: parsedMail.replyTo?.text,
          subject: parsedMail.subject ?? '',
          text: parsedMail.text?.trimEnd() ?? '',
        };
        receivedMail = [mail, ...receivedMail].slice(0, MAX_STORED_MAIL_COUNT);
        finishMessage();
      }, finishMessage);
    },
  });
  // Without a listener, a client that drops its connection ends the process.
  smtpServer.on('error', error => console.warn('SMTP server error', error));
  const listener = smtpServer.listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    /** Newest first. */
    getReceivedMail: () => receivedMail,
    stop: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
