import { RefusalError } from '../../../domain/core/RefusalError';
import { DEFAULT_FEE_PLAN_ID } from '../../../domain/reference/initialFeePlans';
import { readDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';
import { verifyPasswordToken } from './passwordChangeTime';

/** Records consent and creates the user document. A repeat changes nothing. */
export const registerUser: CallHandler<'registerUser'> = async (
  { language },
  context,
) => {
  await verifyPasswordToken(context, context.caller);
  const {
    userId,
    token: { email },
  } = context.caller;
  if (!email) {
    throw new RefusalError('email_required');
  }
  await runTransaction(context, async scope => {
    if (await readDocument(scope, 'users', userId)) {
      return;
    }
    setDocument(scope, 'users', {
      id: userId,
      email,
      createdAt: scope.now,
      consentedAt: scope.now,
      kycState: 'none',
      mfaEnabled: false,
      feePlanId: DEFAULT_FEE_PLAN_ID,
    });
    setDocument(scope, 'preferences', { id: userId, userId, language });
  });
  return {};
};
