import { randomUUID } from 'node:crypto';
import type { Mail } from '../../../domain/mail/types';
import { createDocument, type TransactionScope } from '../core/transaction';

/** One write and no read. The mail is sent only if the transaction commits. */
export function enqueueMail(scope: TransactionScope, mail: Mail): void {
  createDocument(scope, 'mailOutbox', {
    ...mail,
    id: randomUUID(),
    createdAt: scope.now,
    attemptCount: 0,
    nextAttemptAt: scope.now,
  });
}
