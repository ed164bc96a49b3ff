import { RefusalError } from '../../domain/core/RefusalError';
import { SECOND_MS } from '../../domain/time/duration';
import type { Payout } from '../../domain/transfers/custodyTypes';
import {
  getCustodianClaimant,
  isClaimedBy,
} from '../../domain/transfers/payoutClaim';
import { queryPayouts } from '../../domain/transfers/queries';
import { readQuery, requireDocument } from '../../functions/src/core/firestore';
import { generateTransactionId } from './depositEvents';
import { postTransferEvent, type EventReceiver } from './postTransferEvent';

const CLAIM_ID = 'simulated-custodian';

/** Leaves time to cancel in the app, or to claim in the back office. */
const PAYOUT_DELAY_MS = 20 * SECOND_MS;

/** The dev panel switches this off to leave the payout queue to staff. */
export const custodianSettings = { isEnabled: true };

/** Claims a payout and reports it sent. A withdrawal has its payout's id. */
export async function sendPayout(
  receiver: EventReceiver,
  { id: payoutId, symbol }: Pick<Payout, 'id' | 'symbol'>,
): Promise<void> {
  const claim = { payoutId, claimId: CLAIM_ID };
  await postTransferEvent(receiver, { type: 'payout_claim', ...claim });
  const asset = await requireDocument(receiver.dependencies, 'assets', symbol);
  await postTransferEvent(receiver, {
    type: 'payout_sent',
    ...claim,
    transactionId: generateTransactionId(asset.network),
  });
}

export async function sendDuePayouts(receiver: EventReceiver): Promise<void> {
  const { dependencies } = receiver;
  const payouts = await readQuery(dependencies, queryPayouts('open'));
  const duePayouts = payouts.filter(
    payout =>
      dependencies.clock.now() >= payout.createdAt + PAYOUT_DELAY_MS &&
      (payout.state === 'queued' ||
        isClaimedBy(payout, getCustodianClaimant(CLAIM_ID).id)),
  );
  for (const payout of duePayouts) {
    try {
      await sendPayout(receiver, payout);
    } catch (error) {
      // A paused asset or a frozen account leaves the payout in the queue.
      if (!(error instanceof RefusalError)) {
        throw error;
      }
    }
  }
}
