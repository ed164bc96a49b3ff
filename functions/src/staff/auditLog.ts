import { randomUUID } from 'node:crypto';
import type { StaffAction } from '../../../domain/staff/types';
import type { SessionCaller } from '../core/authorizeCaller';
import { createDocument, type TransactionScope } from '../core/transaction';

/**
 * Appends to the audit log in the transaction of the action itself, so that
 * neither can commit without the other. `staff` is undefined for a script.
 */
export function recordStaffAction(
  scope: TransactionScope,
  staff: SessionCaller | undefined,
  action: StaffAction,
): void {
  createDocument(scope, 'auditLog', {
    ...action,
    id: randomUUID(),
    staffId: staff?.userId,
    staffEmail: staff?.user.email,
    createdAt: scope.now,
  });
}
