import type { CallHandler } from '../core/serverArea';
import { setDocument } from '../core/transaction';
import { recordMfaFailure, runMfaAttempt } from './mfaAttempt';
import { createMfaCredential } from './mfaCredential';
import { markMfaReset } from './mfaReset';
import { verifyPasswordToken } from './passwordChangeTime';
import { hashRecoveryCode } from './recoveryCodes';
import { prepareSessionRevocation } from './sessionRevocation';
import { recordSignInEvent, recordSignInRefusal } from './signInEvents';
import { createTotpEnrollment } from './totp';

/**
 * Exchanges a recovery code for a new secret, which `mfaVerify` activates.
 * `mfaEnroll` stays closed meanwhile, so the password alone cannot take over.
 */
export const redeemRecoveryCode: CallHandler<'redeemRecoveryCode'> = async (
  { recoveryCode, deviceName },
  context,
) => {
  await verifyPasswordToken(context, context.caller);
  const { userId } = context.caller;
  const codeHash = hashRecoveryCode(recoveryCode);

  return runMfaAttempt(
    context,
    { userId, purpose: 'signIn' },
    async attempt => {
      const { scope, user, credential, sendSecurityMail } = attempt;
      if (!credential.recoveryCodeHashes.includes(codeHash)) {
        const refusal = recordMfaFailure(attempt, 'recovery_code_wrong');
        recordSignInRefusal(attempt, deviceName, refusal);
        return refusal;
      }

      const revokeSessions = await prepareSessionRevocation(scope, userId);
      const enrollment = createTotpEnrollment(user.email);
      setDocument(scope, 'mfaCredentials', {
        ...createMfaCredential(scope.settings, userId, enrollment.secret),
        state: 'recovering',
        recoveryCodeHashes: credential.recoveryCodeHashes.filter(
          hash => hash !== codeHash,
        ),
      });
      setDocument(scope, 'users', markMfaReset(user, scope.now));
      revokeSessions();
      recordSignInEvent(attempt, deviceName, 'recovery_code_used');
      sendSecurityMail({ type: 'recovery_code_used', deviceName });
      return enrollment;
    },
  );
};
