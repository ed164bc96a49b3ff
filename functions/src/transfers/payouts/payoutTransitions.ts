import { RefusalError } from '../../../../domain/core/RefusalError';
import { KRW } from '../../../../domain/reference/types';
import type {
  Payout,
  PayoutClaimant,
} from '../../../../domain/transfers/custodyTypes';
import { getPayoutReceiptSchema } from '../../../../domain/transfers/depositReport';
import { createWithdrawalSettlementEntry } from '../../../../domain/transfers/transferEntries';
import {
  completeTransfer,
  enterTransferState,
} from '../../../../domain/transfers/transferState';
import { readDocument, requireDocument } from '../../core/firestore';
import { parseRequest } from '../../core/parseRequest';
import { setDocument, type TransactionScope } from '../../core/transaction';
import { raiseAlert } from '../../monitoring/alertStore';
import { commitEntry, readLastPrice, saveStateChange } from '../transferStore';
import { refundWithdrawal } from '../withdrawals/refundWithdrawal';
import { requireUnfrozenUser } from './payoutQueue';

// Staff and the custodian share these transitions. Each reads, then writes.

function savePayout(scope: TransactionScope, payout: Payout): Payout {
  setDocument(scope, 'payouts', payout);
  return payout;
}

export async function markPayoutClaimed(
  scope: TransactionScope,
  payout: Payout,
  claimant: PayoutClaimant,
): Promise<Payout> {
  if (payout.state !== 'queued') {
    throw new RefusalError('payout_unavailable');
  }
  if (await readDocument(scope, 'withdrawalPauses', payout.symbol)) {
    throw new RefusalError('withdrawals_paused', { symbol: payout.symbol });
  }
  if (payout.kind === 'withdrawal') {
    const transfer = await requireDocument(scope, 'transfers', payout.id);
    await requireUnfrozenUser(scope, transfer.userId);
    if (transfer.state === 'requested') {
      saveStateChange(
        scope,
        enterTransferState(transfer, 'processing', scope.now),
      );
    }
  }
  const claim = { claimant, claimedAt: scope.now };
  return savePayout(scope, { ...payout, state: 'claimed', claim });
}

export async function markPayoutSent(
  scope: TransactionScope,
  payout: Payout,
  transactionIdText: string,
): Promise<Payout> {
  const { transactionId } = parseRequest(
    getPayoutReceiptSchema(payout.symbol),
    { transactionId: transactionIdText },
  );
  if (payout.kind === 'withdrawal') {
    const transfer = await requireDocument(scope, 'transfers', payout.id);
    const lastPrice = await readLastPrice(scope, transfer.symbol);
    await commitEntry(scope, createWithdrawalSettlementEntry(transfer));
    saveStateChange(scope, {
      ...completeTransfer(transfer, lastPrice, scope.now),
      ...(transfer.symbol === KRW
        ? { bankTransactionId: transactionId }
        : { txHash: transactionId }),
    });
  }
  return savePayout(scope, { ...payout, state: 'sent', transactionId });
}

export async function markPayoutFailed(
  scope: TransactionScope,
  payout: Payout,
  rejectMessage?: string,
): Promise<Payout> {
  const { id, symbol, amount } = payout;
  if (payout.kind === 'withdrawal') {
    await refundWithdrawal(
      scope,
      await requireDocument(scope, 'transfers', id),
      {
        state: 'rejected',
        rejectReason: 'payout_failed',
        rejectMessage,
      },
    );
  } else {
    await raiseAlert(scope, {
      type: 'return_failed',
      recordId: id,
      symbol,
      amount,
    });
  }
  return savePayout(scope, { ...payout, state: 'failed' });
}

export function markPayoutQueued(
  scope: TransactionScope,
  payout: Payout,
): Payout {
  return savePayout(scope, { ...payout, state: 'queued', claim: undefined });
}
