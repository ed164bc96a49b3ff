import { randomUUID } from 'node:crypto';
import { RefusalError } from '../../../domain/core/RefusalError';
import type { CallHandler } from '../core/serverArea';
import { setDocument } from '../core/transaction';
import { consumeTotpCode, runMfaAttempt } from './mfaAttempt';
import { activateCredential } from './mfaCredential';
import { verifyPasswordToken } from './passwordChangeTime';
import { prepareSessionCreation } from './sessionCreation';
import { recordSignInEvent, recordSignInRefusal } from './signInEvents';

/** Opens a session. The first code from a new secret also activates it. */
export const mfaVerify: CallHandler<'mfaVerify'> = async (
  { code, deviceName },
  context,
) => {
  const { userId } = context.caller;
  const passwordChangedAt =
    (await verifyPasswordToken(context, context.caller)) ?? 0;
  const sessionId = randomUUID();
  // Signed first, so that a signing failure does not use up the code.
  const customToken = await context.auth.createCustomToken(userId, {
    sessionId,
  });

  return runMfaAttempt(
    context,
    { userId, purpose: 'signIn' },
    async attempt => {
      const { scope, user, sendSecurityMail } = attempt;
      const createSession = await prepareSessionCreation(
        scope,
        { id: sessionId, userId, deviceName },
        passwordChangedAt,
      );
      const credential = consumeTotpCode(attempt, code);
      if (credential instanceof RefusalError) {
        recordSignInRefusal(attempt, deviceName, credential);
        return credential;
      }

      createSession();
      recordSignInEvent(attempt, deviceName, 'signed_in');
      // A reset by e-mail calls no function, so this is the first sign of it.
      const wasPasswordReset =
        passwordChangedAt > (user.passwordChangedAt ?? 0);
      if (wasPasswordReset) {
        sendSecurityMail({ type: 'password_changed' });
      }
      setDocument(scope, 'users', {
        ...user,
        ...(wasPasswordReset && { passwordChangedAt }),
        mfaEnabled: true,
      });

      if (credential.state === 'active') {
        sendSecurityMail({ type: 'signed_in', deviceName });
        return { customToken };
      }
      sendSecurityMail({ type: 'mfa_enabled', deviceName });
      return {
        customToken,
        recoveryCodes: activateCredential(scope, credential),
      };
    },
  );
};
