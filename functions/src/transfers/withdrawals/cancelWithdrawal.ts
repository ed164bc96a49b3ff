import { RefusalError } from '../../../../domain/core/RefusalError';
import { isTransferCancellable } from '../../../../domain/transfers/transferState';
import { requireDocument } from '../../core/firestore';
import type { CallHandler } from '../../core/serverArea';
import { deleteDocument, runTransaction } from '../../core/transaction';
import { refundWithdrawal } from './refundWithdrawal';

export const cancelWithdrawal: CallHandler<'cancelWithdrawal'> = (
  { transferId },
  context,
) =>
  runTransaction(context, async scope => {
    const transfer = await requireDocument(scope, 'transfers', transferId);
    if (transfer.userId !== context.caller.userId) {
      throw new RefusalError('not_found');
    }
    if (transfer.state === 'cancelled') {
      return transfer;
    }
    if (!isTransferCancellable(transfer)) {
      throw new RefusalError('withdrawal_not_cancellable');
    }
    const cancelled = await refundWithdrawal(scope, transfer, {
      state: 'cancelled',
    });
    // A claim makes the transfer `processing`, so this payout is unclaimed.
    deleteDocument(scope, 'payouts', transferId);
    return cancelled;
  });
