import type { Settlement } from '../../../domain/trading/settlement/settleEvents';
import type { Order } from '../../../domain/trading/types';
import {
  createDocument,
  setDocument,
  type TransactionScope,
} from '../core/transaction';
import { addNotification } from '../notifications/addNotification';

function addFillNotification(scope: TransactionScope, order: Order): void {
  addNotification(scope, order.userId, {
    type: 'order_fill',
    orderId: order.id,
    marketId: order.marketId,
    side: order.side,
    filledQty: order.filledQty,
    avgFillPrice: order.avgFillPrice ?? order.price,
    isFullyFilled: order.state === 'filled',
  });
}

/** Writes each user's documents once, however many fills the batch gave them. */
export function writeSettlement(
  scope: TransactionScope,
  { orders, fills, traderStates }: Settlement,
): void {
  for (const fill of fills) {
    createDocument(scope, 'fills', fill);
  }
  for (const order of orders) {
    setDocument(scope, 'orders', order);
    if (fills.some(fill => fill.orderId === order.id)) {
      addFillNotification(scope, order);
    }
  }
  for (const traderState of traderStates) {
    const { id, latestDay } = traderState;
    setDocument(scope, 'traderStates', traderState);
    if (latestDay && fills.some(fill => fill.userId === id)) {
      setDocument(scope, 'tradingDays', latestDay);
    }
  }
}
