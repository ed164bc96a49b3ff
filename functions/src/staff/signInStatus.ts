import type { Auth, UserIdentifier } from 'firebase-admin/auth';
import type { User } from '../../../domain/auth/types';
import type { SignInStatus } from '../../../domain/staff/types';

export async function findAuthUser(auth: Auth, identifier: UserIdentifier) {
  return (await auth.getUsers([identifier])).users[0];
}

export async function readSignInStatus(
  auth: Auth,
  user: User,
): Promise<SignInStatus> {
  const authUser = await findAuthUser(auth, { uid: user.id });
  if (!authUser) {
    return { state: 'deleted' };
  }
  if (authUser.email !== user.email) {
    return { state: 'email_changed', authEmail: authUser.email };
  }
  return { state: authUser.disabled ? 'disabled' : 'intact' };
}
