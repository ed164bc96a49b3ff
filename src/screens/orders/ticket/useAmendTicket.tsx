import { useCallback, useState } from 'react';
import type { Order } from '../../../../domain/trading/types';
import { OrderTicketSheet } from './OrderTicketSheet';
import { createAmendRequest, type TicketRequest } from './ticketRequest';

/** Returns the ticket to render, and the function that opens it on an order. */
export function useAmendTicket() {
  const [request, setRequest] = useState<TicketRequest>();
  return {
    amendOrder: useCallback(
      (order: Order) => setRequest(createAmendRequest(order)),
      [],
    ),
    amendTicket: (
      <OrderTicketSheet
        request={request}
        onClose={() => setRequest(undefined)}
      />
    ),
  };
}
