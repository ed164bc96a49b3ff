import { queryDueMail } from '../../../domain/mail/queries';
import {
  MAIL_LEASE_MS,
  MAX_MAIL_ATTEMPT_COUNT,
  calculateMailRetryDelayMs,
} from '../../../domain/mail/retryPolicy';
import type { OutboxMail } from '../../../domain/mail/types';
import type { ServerDependencies } from '../core/dependencies';
import { getDocumentRef, readDocument, readQuery } from '../core/firestore';
import { runTransaction, setDocument } from '../core/transaction';

/** Returns undefined if the mail is sent, not due, or leased by another run. */
function leaseMail(dependencies: ServerDependencies, mailId: string) {
  return runTransaction(dependencies, async scope => {
    const mail = await readDocument(scope, 'mailOutbox', mailId);
    if (!mail || mail.nextAttemptAt > scope.now) {
      return undefined;
    }
    const leasedMail: OutboxMail = {
      ...mail,
      attemptCount: mail.attemptCount + 1,
      nextAttemptAt: scope.now + MAIL_LEASE_MS,
    };
    setDocument(scope, 'mailOutbox', leasedMail);
    return leasedMail;
  });
}

async function recordFailure(
  { firestore, clock, logger }: ServerDependencies,
  { id, attemptCount }: OutboxMail,
  error: unknown,
): Promise<void> {
  const mailRef = getDocumentRef(firestore, 'mailOutbox', id);
  const details = `mailId=${id}, attemptCount=${attemptCount}`;
  if (attemptCount >= MAX_MAIL_ATTEMPT_COUNT) {
    logger.error(`Mail dropped after its last attempt: ${details}`, error);
    await mailRef.delete();
    return;
  }
  logger.warn(`Mail delivery failed: ${details}`, error);
  await mailRef.update({
    nextAttemptAt: clock.now() + calculateMailRetryDelayMs(attemptCount),
  });
}

/** Makes one attempt. A sent mail is deleted, since it holds personal data. */
export async function deliverMail(
  mailId: string,
  dependencies: ServerDependencies,
): Promise<void> {
  const mail = await leaseMail(dependencies, mailId);
  if (!mail) {
    return;
  }
  const { firestore, mailTransport, settings } = dependencies;
  try {
    await mailTransport.sendMail({
      from: { name: 'Naru', address: settings.mailFromAddress },
      to: mail.to,
      replyTo: mail.replyTo,
      subject: mail.subject,
      text: mail.text,
    });
  } catch (error) {
    await recordFailure(dependencies, mail, error);
    return;
  }
  await getDocumentRef(firestore, 'mailOutbox', mailId).delete();
}

export async function deliverDueMail(
  dependencies: ServerDependencies,
): Promise<void> {
  const now = dependencies.clock.now();
  for (const mail of await readQuery(dependencies, queryDueMail(now))) {
    await deliverMail(mail.id, dependencies);
  }
}
