import { RefusalError } from '../../../domain/core/RefusalError';
import { readDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { createMfaCredential } from './mfaCredential';
import { verifyPasswordToken } from './passwordChangeTime';
import { createTotpEnrollment } from './totp';

/** Issues a new secret on each call, so only the last caller knows it. */
export const mfaEnroll: CallHandler<'mfaEnroll'> = async (_, context) => {
  await verifyPasswordToken(context, context.caller);
  const { userId } = context.caller;
  return runTransaction(context, async scope => {
    const credential = await readDocument(scope, 'mfaCredentials', userId);
    if (credential && credential.state !== 'enrolling') {
      throw new RefusalError('mfa_already_enrolled');
    }
    const user = await readDocument(scope, 'users', userId);
    if (!user) {
      throw new RefusalError('consent_required');
    }
    const enrollment = createTotpEnrollment(user.email);
    setDocument(
      scope,
      'mfaCredentials',
      createMfaCredential(scope.settings, userId, enrollment.secret),
    );
    return enrollment;
  });
};
