import { RefusalError } from '../../../../domain/core/RefusalError';
import { formatAssetAmount } from '../../../../domain/format/amounts';
import type { Payout } from '../../../../domain/transfers/custodyTypes';
import {
  canStaffRecordResult,
  canStaffRequeue,
  isClaimedBy,
} from '../../../../domain/transfers/payoutClaim';
import { queryPayouts } from '../../../../domain/transfers/queries';
import { requireDocument } from '../../core/firestore';
import type { CallContext, CallHandler } from '../../core/serverArea';
import { runTransaction, type TransactionScope } from '../../core/transaction';
import { assertNotOwnAccount } from '../../staff/assertNotOwnAccount';
import { recordStaffAction } from '../../staff/auditLog';
import { addCustomers, readStaffPage } from '../../staff/staffPage';
import {
  markPayoutClaimed,
  markPayoutFailed,
  markPayoutQueued,
  markPayoutSent,
} from './payoutTransitions';

/** Applies one transition, and records it in the audit log under `verb`. */
function runPayoutAction(
  context: CallContext,
  action: { payoutId: string; verb: string; reason?: string },
  applyTransition: (scope: TransactionScope, payout: Payout) => Promise<Payout>,
): Promise<Payout> {
  return runTransaction(context, async scope => {
    const payout = await requireDocument(scope, 'payouts', action.payoutId);
    assertNotOwnAccount(context.caller, payout.userId);
    const updatedPayout = await applyTransition(scope, payout);
    recordStaffAction(scope, context.caller, {
      category: 'transfers',
      summary: `${action.verb} a payout of ${formatAssetAmount(payout.amount, payout.symbol)}`,
      userId: payout.userId,
      recordId: payout.id,
      reason: action.reason,
    });
    return updatedPayout;
  });
}

export const listPayouts: CallHandler<'listPayouts'> = async (
  { view, cursor },
  context,
) =>
  addCustomers(
    context,
    await readStaffPage(context, queryPayouts(view), cursor),
  );

export const claimPayout: CallHandler<'claimPayout'> = (
  { payoutId },
  context,
) =>
  runPayoutAction(
    context,
    { payoutId, verb: 'Claimed' },
    async (scope, payout) => {
      const { id, email } = context.caller.user;
      return isClaimedBy(payout, id)
        ? payout
        : markPayoutClaimed(scope, payout, { id, name: email });
    },
  );

export const requeuePayout: CallHandler<'requeuePayout'> = (
  { payoutId },
  context,
) =>
  runPayoutAction(
    context,
    { payoutId, verb: 'Requeued' },
    async (scope, payout) => {
      if (!canStaffRequeue(payout, context.caller.userId)) {
        throw new RefusalError('payout_not_claimed');
      }
      return markPayoutQueued(scope, payout);
    },
  );

export const recordPayoutSent: CallHandler<'recordPayoutSent'> = (
  { payoutId, transactionId },
  context,
) =>
  runPayoutAction(
    context,
    { payoutId, verb: 'Sent' },
    async (scope, payout) => {
      if (payout.transactionId === transactionId) {
        return payout;
      }
      if (!canStaffRecordResult(payout, context.caller.userId, scope.now)) {
        throw new RefusalError('payout_not_claimed');
      }
      return markPayoutSent(scope, payout, transactionId);
    },
  );

/** Also stops a queued payout, such as one of a frozen account. */
export const recordPayoutFailure: CallHandler<'recordPayoutFailure'> = (
  { payoutId, reason },
  context,
) =>
  runPayoutAction(
    context,
    { payoutId, verb: 'Recorded the failure of', reason },
    async (scope, payout) => {
      if (payout.state === 'failed') {
        return payout;
      }
      if (
        payout.state !== 'queued' &&
        !canStaffRecordResult(payout, context.caller.userId, scope.now)
      ) {
        throw new RefusalError('payout_not_claimed');
      }
      return markPayoutFailed(scope, payout, reason);
    },
  );
