import { LoadableContent } from '../../../components/LoadableContent';
import { Sheet } from '../../../components/Sheet';
import { SheetBody } from '../../../components/SheetPanel';
import { BlocksSkeleton } from '../../../components/Skeleton';
import { size } from '../../../theme/tokens';
import { OrderTicket } from './OrderTicket';
import type { TicketRequest } from './ticketRequest';
import { useTicketContext } from './useTicketContext';

function LoadedOrderTicket({
  request,
  onClose,
}: {
  request: TicketRequest;
  onClose: () => void;
}) {
  return (
    <LoadableContent
      loadable={useTicketContext(request)}
      skeleton={
        <SheetBody>
          <BlocksSkeleton blockCount={11} height={size.button} />
        </SheetBody>
      }
    >
      {context => (
        <OrderTicket request={request} context={context} onClose={onClose} />
      )}
    </LoadableContent>
  );
}

/** Places or amends an order. It is open while `request` is set. */
export function OrderTicketSheet({
  request,
  onClose,
}: {
  request: TicketRequest | undefined;
  onClose: () => void;
}) {
  return (
    <Sheet hasOwnBody isOpen={request !== undefined} onClose={onClose}>
      {request && <LoadedOrderTicket request={request} onClose={onClose} />}
    </Sheet>
  );
}
