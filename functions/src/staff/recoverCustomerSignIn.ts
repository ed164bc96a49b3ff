import type { Auth } from 'firebase-admin/auth';
import { randomBytes } from 'node:crypto';
import type { User } from '../../../domain/auth/types';
import { RefusalError } from '../../../domain/core/RefusalError';
import { prepareSecurityMail } from '../auth/securityMail';
import { prepareSessionRevocation } from '../auth/sessionRevocation';
import { readDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { setDocument, type TransactionScope } from '../core/transaction';
import { readMailLanguage } from '../mail/readMailLanguage';
import { runCustomerAction } from './runCustomerAction';
import { findAuthUser } from './signInStatus';

/**
 * Returns the id of an Auth user that has since signed up with `user.email`.
 * Recovery deletes it, so an account that can hold funds or a role is refused.
 */
async function findDuplicateAuthUserId(scope: TransactionScope, user: User) {
  const authUser = await findAuthUser(scope.auth, { email: user.email });
  if (!authUser || authUser.uid === user.id) {
    return undefined;
  }
  const duplicate = await readDocument(scope, 'users', authUser.uid);
  if (duplicate?.kycState === 'approved' || duplicate?.role === 'staff') {
    throw new RefusalError('recovery_email_in_use');
  }
  return authUser.uid;
}

/** Nobody knows the new password, so only the mailbox's owner can sign in. */
async function restoreAuthUser(auth: Auth, { id, email }: User) {
  const password = randomBytes(32).toString('base64');
  if (await findAuthUser(auth, { uid: id })) {
    await auth.updateUser(id, { email, password, disabled: false });
  } else {
    await auth.createUser({ uid: id, email, password });
  }
}

export const recoverCustomerSignIn: CallHandler<
  'recoverCustomerSignIn'
> = async (request, context) => {
  // Auth has no transactions. The audit entry and the withdrawal hold commit
  // first, so that a failure cannot leave a recovery without them.
  const { user, duplicateId } = await runCustomerAction(
    context,
    { ...request, summary: 'Recovered a sign-in' },
    async (scope, user) => {
      const duplicateId = await findDuplicateAuthUserId(scope, user);
      const revokeSessions = await prepareSessionRevocation(scope, user.id);
      const sendSecurityMail = await prepareSecurityMail(scope, user);
      setDocument(scope, 'users', { ...user, passwordChangedAt: scope.now });
      revokeSessions();
      sendSecurityMail({ type: 'account_recovered' });
      return { user, duplicateId };
    },
  );
  if (duplicateId) {
    await context.auth.deleteUser(duplicateId);
  }
  await restoreAuthUser(context.auth, user);
  return { language: await readMailLanguage(context, user.id) };
};
