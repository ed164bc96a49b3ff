import { RefusalError } from '../../../../domain/core/RefusalError';
import type { Payout } from '../../../../domain/transfers/custodyTypes';
import { getCustodianClaimant } from '../../../../domain/transfers/payoutClaim';
import { queryQueuedPayouts } from '../../../../domain/transfers/queries';
import type { TransferEventOf } from '../../../../domain/transfers/transferEvent';
import {
  readDocuments,
  readQuery,
  requireDocument,
  type ReadScope,
} from '../../core/firestore';
import type { TransactionScope } from '../../core/transaction';
import {
  markPayoutClaimed,
  markPayoutFailed,
  markPayoutSent,
} from '../payouts/payoutTransitions';

/** Reads outside any transaction, so that polling locks no payout. */
export async function pollPayouts(
  { firestore }: ReadScope,
  { symbols }: TransferEventOf<'payout_poll'>,
): Promise<Payout[]> {
  const pauses = await readDocuments(
    { firestore },
    'withdrawalPauses',
    symbols,
  );
  const openSymbols = symbols.filter((_, index) => !pauses[index]);
  return openSymbols.length > 0
    ? readQuery({ firestore }, queryQueuedPayouts(openSymbols))
    : [];
}

/** A repeat returns the payout in its current state, which may be final. */
export async function applyClaimEvent(
  scope: TransactionScope,
  { payoutId, claimId }: TransferEventOf<'payout_claim'>,
): Promise<Payout> {
  const payout = await requireDocument(scope, 'payouts', payoutId);
  const claimant = getCustodianClaimant(claimId);
  return payout.claim?.claimant.id === claimant.id
    ? payout
    : markPayoutClaimed(scope, payout, claimant);
}

export async function applyResultEvent(
  scope: TransactionScope,
  event: TransferEventOf<'payout_sent' | 'payout_failed'>,
): Promise<Payout> {
  const payout = await requireDocument(scope, 'payouts', event.payoutId);
  const isSent = event.type === 'payout_sent';
  const holdsClaim =
    payout.claim?.claimant.id === getCustodianClaimant(event.claimId).id;

  if (holdsClaim && payout.state === 'claimed') {
    return isSent
      ? markPayoutSent(scope, payout, event.transactionId)
      : markPayoutFailed(scope, payout);
  }
  if (!holdsClaim && !isSent) {
    throw new RefusalError('payout_not_claimed');
  }
  const isRepeat = isSent
    ? payout.transactionId === event.transactionId
    : payout.state === 'failed';
  if (!isRepeat) {
    // Money may have left twice, without a claim, or after its refund.
    throw new RefusalError('transfer_report_conflict', { recordId: payout.id });
  }
  return payout;
}
