import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { requireMfaAccount } from './mfaCredential';
import { encryptSecret } from './secretEncryption';
import { createTotpEnrollment } from './totp';
import { verifyActionCode } from './verifyActionCode';

/** Issues a new secret. The old one stays active until the new is confirmed. */
export const startMfaReplacement: CallHandler<'startMfaReplacement'> = async (
  { mfaCode },
  context,
) => {
  await verifyActionCode(context, mfaCode);
  const { user, session } = context.caller;
  const enrollment = createTotpEnrollment(user.email);
  const replacement = {
    encryptedSecret: encryptSecret(
      context.settings,
      user.id,
      enrollment.secret,
    ),
    sessionId: session.id,
  };
  await runTransaction(context, async scope => {
    const { credential } = await requireMfaAccount(scope, user.id);
    setDocument(scope, 'mfaCredentials', { ...credential, replacement });
  });
  return enrollment;
};
