import { findLockoutEnd } from '../../../domain/auth/mfaAttempts';
import type { MfaCredential, SignInStep } from '../../../domain/auth/types';
import { readDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';

const STEP_BY_CREDENTIAL_STATE: Record<MfaCredential['state'], SignInStep> = {
  enrolling: 'enrollment',
  recovering: 'recovery_code',
  active: 'code',
};

export const getSignInStep: CallHandler<'getSignInStep'> = async (
  _,
  context,
) => {
  const { userId } = context.caller;
  const credential = await readDocument(context, 'mfaCredentials', userId);
  if (!credential) {
    const user = await readDocument(context, 'users', userId);
    return { step: user ? 'enrollment' : 'consent' };
  }
  return {
    step: STEP_BY_CREDENTIAL_STATE[credential.state],
    lockedUntil: findLockoutEnd(
      credential.attempts.signIn,
      context.clock.now(),
    ),
  };
};
