import { readQuery } from '../../functions/src/core/firestore';
import { postTransferEvent, type EventReceiver } from './postTransferEvent';

/** A deposit completes within this many calls, on every network. */
const MAX_STEP_COUNT = 5;

/** Reports more confirmations of every pending coin deposit. */
export async function advanceChains(receiver: EventReceiver): Promise<void> {
  const deposits = await readQuery(receiver.dependencies, {
    collection: 'transfers',
    filters: [
      ['direction', '==', 'deposit'],
      ['state', '==', 'processing'],
    ],
  });
  for (const deposit of deposits) {
    const { symbol, amount, memo, txHash = '', address = '' } = deposit;
    const { confirmations = 0, requiredConfirmations = 0 } = deposit;
    await postTransferEvent(receiver, {
      type: 'coin_deposit',
      symbol,
      txHash,
      // Every simulated transaction has one output.
      outputIndex: 0,
      amount,
      address,
      memo,
      confirmations:
        confirmations + Math.ceil(requiredConfirmations / MAX_STEP_COUNT),
    });
  }
}
