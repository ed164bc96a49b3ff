import type { Session, User } from '../../../domain/auth/types';
import { findAccessRefusal } from '../../../domain/core/access';
import type { CallableAccess } from '../../../domain/core/contractTypes';
import { RefusalError } from '../../../domain/core/RefusalError';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { ServerDependencies } from './dependencies';
import { readCoalescedDocument } from './readCoalescedDocument';

/** Has proved the password; `token.sessionId` has not been checked. */
export interface PasswordCaller {
  userId: string;
  token: DecodedIdToken;
}

/** Has a live MFA session. Both documents were read outside a transaction. */
export interface SessionCaller extends PasswordCaller {
  session: Session;
  user: User;
}

export async function authorizeCaller(
  { firestore, clock }: ServerDependencies,
  access: CallableAccess,
  token: DecodedIdToken | undefined,
): Promise<PasswordCaller | SessionCaller> {
  if (!token) {
    throw new RefusalError('sign_in_required');
  }
  const userId = token.uid;
  if (access === 'password') {
    return { userId, token };
  }
  if (typeof token.sessionId !== 'string') {
    throw new RefusalError('session_required');
  }

  const [session, user] = await Promise.all([
    readCoalescedDocument(firestore, 'sessions', token.sessionId),
    readCoalescedDocument(firestore, 'users', userId),
  ]);
  if (!user || session?.userId !== userId || session.expiresAt <= clock.now()) {
    throw new RefusalError('session_required');
  }

  const refusal = findAccessRefusal(user, access);
  if (refusal) {
    throw new RefusalError(refusal);
  }
  return { userId, token, session, user };
}
