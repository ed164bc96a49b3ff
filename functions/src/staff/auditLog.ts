import { randomUUID } from 'node:crypto';
import type { StaffAction } from '../../../domain/staff/types';
import type { SessionCaller } from '../core/authorizeCaller';
import { getDocumentRef } from '../core/firestore';
import type { TransactionScope } from '../core/transaction';

/**
 * Appends to the audit log in the transaction of the action itself, so that
 * neither can commit without the other. `staff` is undefined for a script.
 */
export function recordStaffAction(
  {
    firestore,
    transaction,
    now,
  }: Pick<TransactionScope, 'firestore' | 'transaction' | 'now'>,
  staff: SessionCaller | undefined,
  action: StaffAction,
): void {
  const id = randomUUID();
  transaction.create(getDocumentRef(firestore, 'auditLog', id), {
    ...action,
    id,
    staffId: staff?.userId,
    staffEmail: staff?.user.email,
    createdAt: now,
  });
}
