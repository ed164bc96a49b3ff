import type { DecimalString } from '../../../../domain/money/decimal';
import type { Order, Side } from '../../../../domain/trading/types';

/** What the ticket opens with. */
export interface TicketRequest {
  marketId: string;
  side: Side;
  /** The last price by default. */
  price?: DecimalString;
  /** The open order to amend. */
  replacedOrder?: Order;
}

export function createAmendRequest(order: Order): TicketRequest {
  return {
    marketId: order.marketId,
    side: order.side,
    price: order.price,
    replacedOrder: order,
  };
}
