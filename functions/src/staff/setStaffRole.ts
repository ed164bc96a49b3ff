import type { ServerDependencies } from '../core/dependencies';
import { getDocumentRef, readDocument } from '../core/firestore';
import { recordStaffAction } from './auditLog';
import { findAuthUser } from './signInStatus';

/**
 * No callable exposes this. Staff who could grant the role could give it to a
 * second account of their own, and approve their own requests from there.
 */
export async function setStaffRole(
  { firestore, auth }: Pick<ServerDependencies, 'firestore' | 'auth'>,
  email: string,
  isStaff: boolean,
): Promise<void> {
  const authUser = await findAuthUser(auth, { email });
  await firestore.runTransaction(async transaction => {
    const scope = { firestore, transaction, now: Date.now() };
    const user = authUser && (await readDocument(scope, 'users', authUser.uid));
    if (user?.email !== email) {
      throw new Error(`No account has signed up in the app: email=${email}`);
    }
    if (isStaff && !user.mfaEnabled) {
      throw new Error(
        `The account has not set up MFA in the app: email=${email}`,
      );
    }
    transaction.set(getDocumentRef(firestore, 'users', user.id), {
      ...user,
      role: isStaff ? 'staff' : undefined,
    });
    recordStaffAction(scope, undefined, {
      category: 'accounts',
      summary: isStaff ? 'Granted the staff role' : 'Removed the staff role',
      userId: user.id,
    });
  });
}
