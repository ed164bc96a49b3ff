import { findAccessRefusal } from '../../../domain/core/access';
import { RefusalError } from '../../../domain/core/RefusalError';
import { requireDocument, type ReadScope } from './firestore';

/** Repeats the `verified` access check, for a call that races a freeze. */
export async function requireVerifiedUser(scope: ReadScope, userId: string) {
  const user = await requireDocument(scope, 'users', userId);
  const refusal = findAccessRefusal(user, 'verified');
  if (refusal) {
    throw new RefusalError(refusal);
  }
  return user;
}
