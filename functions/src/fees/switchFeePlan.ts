import { RefusalError } from '../../../domain/core/RefusalError';
import { findCooldownEnd } from '../../../domain/fees/feePlanSwitch';
import { requireDocument } from '../core/firestore';
import type { CallHandler } from '../core/serverArea';
import { runTransaction, setDocument } from '../core/transaction';

export const switchFeePlan: CallHandler<'switchFeePlan'> = (
  { feePlanId },
  context,
) =>
  runTransaction(context, async scope => {
    await requireDocument(scope, 'feePlans', feePlanId);
    const user = await requireDocument(scope, 'users', context.caller.userId);
    // A retry of a switch that committed succeeds, and changes nothing.
    if (user.feePlanId === feePlanId) {
      return { feePlanId };
    }
    const retryAt = findCooldownEnd(user, scope.now);
    if (retryAt !== undefined) {
      throw new RefusalError('fee_plan_cooldown', { retryAt });
    }
    setDocument(scope, 'users', {
      ...user,
      feePlanId,
      feePlanChangedAt: scope.now,
    });
    return { feePlanId };
  });
