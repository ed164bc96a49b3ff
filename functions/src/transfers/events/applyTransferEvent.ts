import { RefusalError } from '../../../../domain/core/RefusalError';
import type {
  TransferEvent,
  TransferEventReply,
} from '../../../../domain/transfers/transferEvent';
import type { ServerDependencies } from '../../core/dependencies';
import { runTransaction, type TransactionScope } from '../../core/transaction';
import { raiseAlert } from '../../monitoring/alertStore';
import { saveHolding } from '../custody/holdings';
import { applyBankEvent, applyCoinEvent } from './depositEvents';
import { applyClaimEvent, applyResultEvent, pollPayouts } from './payoutEvents';

async function dispatchEvent(
  scope: TransactionScope,
  event: TransferEvent,
): Promise<TransferEventReply> {
  switch (event.type) {
    case 'bank_deposit':
      return applyBankEvent(scope, event);
    case 'coin_deposit':
      return applyCoinEvent(scope, event);
    case 'payout_poll':
      return { payouts: await pollPayouts(scope, event) };
    case 'payout_claim':
      return { payout: await applyClaimEvent(scope, event) };
    case 'payout_sent':
    case 'payout_failed':
      return { payout: await applyResultEvent(scope, event) };
    case 'holdings':
      await saveHolding(scope, event);
      return {};
  }
}

/** An event that contradicts a record changes nothing and raises an alert. */
export async function applyTransferEvent(
  dependencies: ServerDependencies,
  event: TransferEvent,
): Promise<TransferEventReply> {
  try {
    return await runTransaction(dependencies, scope =>
      dispatchEvent(scope, event),
    );
  } catch (error) {
    if (
      error instanceof RefusalError &&
      error.code === 'transfer_report_conflict'
    ) {
      await runTransaction(dependencies, scope =>
        raiseAlert(scope, {
          type: 'report_conflict',
          recordId: String(error.details.recordId),
          report: JSON.stringify(event),
        }),
      );
    }
    throw error;
  }
}
