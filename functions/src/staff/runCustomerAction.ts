import type { User } from '../../../domain/auth/types';
import { requireDocument } from '../core/firestore';
import type { CallContext } from '../core/serverArea';
import { runTransaction, type TransactionScope } from '../core/transaction';
import { assertNotOwnAccount } from './assertNotOwnAccount';
import { recordStaffAction } from './auditLog';

interface CustomerAction {
  userId: string;
  summary: string;
  reason: string;
}

/** Runs `operation` on another user's account, and logs it when it commits. */
export function runCustomerAction<Result>(
  context: CallContext,
  action: CustomerAction,
  operation: (scope: TransactionScope, user: User) => Promise<Result>,
): Promise<Result> {
  assertNotOwnAccount(context.caller, action.userId);
  return runTransaction(context, async scope => {
    const user = await requireDocument(scope, 'users', action.userId);
    const result = await operation(scope, user);
    recordStaffAction(scope, context.caller, {
      category: 'accounts',
      ...action,
    });
    return result;
  });
}
