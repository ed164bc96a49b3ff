import { RefusalError } from '../../../../domain/core/RefusalError';
import { formatAssetAmount } from '../../../../domain/format/amounts';
import { queryWithdrawalReviews } from '../../../../domain/transfers/queries';
import { enterTransferState } from '../../../../domain/transfers/transferState';
import type { Transfer } from '../../../../domain/transfers/types';
import type { SessionCaller } from '../../core/authorizeCaller';
import { requireDocument } from '../../core/firestore';
import type { CallHandler } from '../../core/serverArea';
import { runTransaction, type TransactionScope } from '../../core/transaction';
import { assertNotOwnAccount } from '../../staff/assertNotOwnAccount';
import { recordStaffAction } from '../../staff/auditLog';
import { addCustomers, readStaffPage } from '../../staff/staffPage';
import {
  enqueueWithdrawalPayout,
  requireUnfrozenUser,
} from '../payouts/payoutQueue';
import { saveStateChange } from '../transferStore';
import { refundWithdrawal } from './refundWithdrawal';

async function requireTransferUnderReview(
  scope: TransactionScope,
  staff: SessionCaller,
  transferId: string,
): Promise<Transfer> {
  const transfer = await requireDocument(scope, 'transfers', transferId);
  assertNotOwnAccount(staff, transfer.userId);
  if (transfer.state !== 'under_review') {
    throw new RefusalError('already_decided');
  }
  return transfer;
}

function describeDecision(verb: string, transfer: Transfer) {
  return {
    category: 'transfers',
    summary: `${verb} a withdrawal of ${formatAssetAmount(transfer.amount, transfer.symbol)}`,
    userId: transfer.userId,
    recordId: transfer.id,
  } as const;
}

export const listWithdrawalReviews: CallHandler<
  'listWithdrawalReviews'
> = async ({ cursor }, context) =>
  addCustomers(
    context,
    await readStaffPage(context, queryWithdrawalReviews(), cursor),
  );

export const approveWithdrawal: CallHandler<'approveWithdrawal'> = (
  { transferId },
  { caller, ...dependencies },
) =>
  runTransaction(dependencies, async scope => {
    const transfer = await requireTransferUnderReview(
      scope,
      caller,
      transferId,
    );
    const user = await requireUnfrozenUser(scope, transfer.userId);
    enqueueWithdrawalPayout(scope, transfer, user);
    recordStaffAction(scope, caller, describeDecision('Approved', transfer));
    return saveStateChange(
      scope,
      enterTransferState(transfer, 'processing', scope.now),
    );
  });

export const rejectWithdrawal: CallHandler<'rejectWithdrawal'> = (
  { transferId, reason },
  { caller, ...dependencies },
) =>
  runTransaction(dependencies, async scope => {
    const transfer = await requireTransferUnderReview(
      scope,
      caller,
      transferId,
    );
    const rejected = await refundWithdrawal(scope, transfer, {
      state: 'rejected',
      rejectReason: 'review_rejected',
      rejectMessage: reason,
    });
    recordStaffAction(scope, caller, {
      ...describeDecision('Rejected', transfer),
      reason,
    });
    return rejected;
  });
