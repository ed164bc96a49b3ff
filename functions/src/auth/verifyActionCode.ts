import type { CallContext } from '../core/serverArea';
import { consumeTotpCode, runMfaAttempt } from './mfaAttempt';
import { assertSessionPostdatesPassword } from './passwordChangeTime';

/**
 * Checks the MFA code of a signed-in action and marks it as used. It commits
 * its own transaction, so call it after validating the request's other fields
 * and before the action's transaction.
 */
export async function verifyActionCode(
  context: CallContext,
  mfaCode: string,
): Promise<void> {
  await assertSessionPostdatesPassword(context, context.caller);
  await runMfaAttempt(
    context,
    { userId: context.caller.userId, purpose: 'action' },
    async attempt => consumeTotpCode(attempt, mfaCode),
  );
}
