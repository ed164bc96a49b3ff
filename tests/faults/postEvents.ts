import { postTransferEvent } from '../../dev/transfers/postTransferEvent';
import type { TransferEventInput } from '../../domain/transfers/transferEvent';
import type { FaultContext } from './faultContext';

/** Posts `events` in order, each until it is acknowledged. */
export async function postEvents(
  { client, exchange: { dependencies } }: FaultContext,
  events: TransferEventInput[],
): Promise<void> {
  for (const event of events) {
    await client.sendUntilAcknowledged(functionsUrl =>
      postTransferEvent({ functionsUrl, dependencies }, event),
    );
  }
}
