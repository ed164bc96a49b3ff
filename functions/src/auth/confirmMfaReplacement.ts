import { RefusalError } from '../../../domain/core/RefusalError';
import type { CallHandler } from '../core/serverArea';
import { consumeTotpCode, runMfaAttempt } from './mfaAttempt';
import { activateCredential } from './mfaCredential';
import { assertSessionPostdatesPassword } from './passwordChangeTime';
import { prepareSessionRevocation } from './sessionRevocation';

/** `mfaCode` comes from the secret that `startMfaReplacement` issued. */
export const confirmMfaReplacement: CallHandler<
  'confirmMfaReplacement'
> = async ({ mfaCode }, context) => {
  await assertSessionPostdatesPassword(context, context.caller);
  const { userId, session } = context.caller;

  return runMfaAttempt(
    context,
    { userId, purpose: 'action' },
    async attempt => {
      const { scope, sendSecurityMail } = attempt;
      const { replacement } = attempt.credential;
      if (replacement?.sessionId !== session.id) {
        return new RefusalError('mfa_replacement_not_started');
      }
      const revokeSessions = await prepareSessionRevocation(
        scope,
        userId,
        session.id,
      );
      const credential = consumeTotpCode(
        attempt,
        mfaCode,
        replacement.encryptedSecret,
      );
      if (credential instanceof RefusalError) {
        return credential;
      }
      revokeSessions();
      sendSecurityMail({
        type: 'mfa_replaced',
        deviceName: session.deviceName,
      });
      return { recoveryCodes: activateCredential(scope, credential) };
    },
  );
};
