import { createWithdrawalRefundEntry } from '../../../../domain/transfers/transferEntries';
import { enterTransferState } from '../../../../domain/transfers/transferState';
import type { Transfer } from '../../../../domain/transfers/types';
import type { TransactionScope } from '../../core/transaction';
import { commitEntry, saveStateChange } from '../transferStore';

/** Returns amount and fee. Call it after the transaction's other reads. */
export async function refundWithdrawal(
  scope: TransactionScope,
  transfer: Transfer,
  outcome: Pick<Transfer, 'rejectReason' | 'rejectMessage'> & {
    state: 'cancelled' | 'rejected';
  },
): Promise<Transfer> {
  await commitEntry(scope, createWithdrawalRefundEntry(transfer));
  return saveStateChange(scope, {
    ...enterTransferState(transfer, outcome.state, scope.now),
    ...outcome,
  });
}
