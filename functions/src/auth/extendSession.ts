import { SESSION_IDLE_TIMEOUT_MS } from '../../../domain/auth/sessionPolicy';
import { RefusalError } from '../../../domain/core/RefusalError';
import { readDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { assertSessionPostdatesPassword } from './passwordChangeTime';

export const extendSession: CallHandler<'extendSession'> = async (
  _,
  context,
) => {
  await assertSessionPostdatesPassword(context, context.caller);
  return runTransaction(context, async scope => {
    // Read again, so that a concurrent revocation is not undone.
    const session = await readDocument(
      scope,
      'sessions',
      context.caller.session.id,
    );
    if (!session) {
      throw new RefusalError('session_required');
    }
    const expiresAt = scope.now + SESSION_IDLE_TIMEOUT_MS;
    setDocument(scope, 'sessions', { ...session, expiresAt });
    return { expiresAt };
  });
};
