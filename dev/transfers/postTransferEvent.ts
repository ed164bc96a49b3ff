import { RefusalError } from '../../domain/core/RefusalError';
import { SECOND_MS } from '../../domain/time/duration';
import type {
  TransferEventInput,
  TransferEventReply,
} from '../../domain/transfers/transferEvent';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import {
  SIGNATURE_HEADER,
  TIMESTAMP_HEADER,
  signEvent,
} from '../../functions/src/transfers/events/eventSignature';

/** An exchange that receives events. A `TestExchange` is one. */
export interface EventReceiver {
  functionsUrl: string;
  dependencies: ServerDependencies;
}

/** Signs and posts one event. Rejects with a `RefusalError` on a 4xx reply. */
export async function postTransferEvent(
  { functionsUrl, dependencies: { clock, settings } }: EventReceiver,
  event: TransferEventInput,
): Promise<TransferEventReply> {
  const body = JSON.stringify(event);
  const timestamp = String(Math.floor(clock.now() / SECOND_MS));
  const response = await fetch(`${functionsUrl}/receiveTransferEvent`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      [TIMESTAMP_HEADER]: timestamp,
      [SIGNATURE_HEADER]: signEvent(settings.transferEventSecret, {
        timestamp,
        body,
      }),
    },
    body,
  });
  if (response.status >= 500) {
    throw new Error(
      `receiveTransferEvent failed: type=${event.type}, status=${response.status}`,
    );
  }
  const reply = await response.json();
  if (!response.ok) {
    throw new RefusalError(reply.code, reply.details);
  }
  return reply;
}
