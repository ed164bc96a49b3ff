import { closeAccount } from '../account/closeAccount';
import type { CallHandler } from '../core/serverArea';
import { assertNotOwnAccount } from './assertNotOwnAccount';
import { recordStaffAction } from './auditLog';

export const closeCustomerAccount: CallHandler<'closeCustomerAccount'> = async (
  { userId },
  context,
) => {
  assertNotOwnAccount(context.caller, userId);
  await closeAccount(context, userId, scope =>
    recordStaffAction(scope, context.caller, {
      category: 'accounts',
      summary: 'Closed an account at its owner’s request',
      userId,
    }),
  );
  return {};
};
