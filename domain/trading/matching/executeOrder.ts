import { applyFill, type AppliedFill } from '../order/applyFill';
import { cancelOrder, isAwaitingStop } from '../order/orderLifecycle';
import { createLockEvent, createTradeEvent } from '../settlement/tradingEvents';
import type { CancelReason, Order } from '../types';
import type { MatchingBatch } from './MatchingBatch';
import { matchOrder, type MatchPlan } from './matchOrder';
import { QUEUES_BY_SIDE, createPriority } from './queues';

/** An OCO order rests at its take-profit price while its stop waits. */
function isOutsideBook(order: Order): boolean {
  return order.orderType === 'stop_limit' && isAwaitingStop(order);
}

function assignPriorities(order: Order): Order {
  const { side, price, stopPrice, sequence } = order;
  const { book, stops } = QUEUES_BY_SIDE[side];
  return {
    ...order,
    bookPriority: isOutsideBook(order)
      ? undefined
      : createPriority(book, price, sequence),
    stopPriority:
      stopPrice && isAwaitingStop(order)
        ? createPriority(stops, stopPrice, sequence)
        : undefined,
    activationPriority: undefined,
  };
}

function executeTrade(
  batch: MatchingBatch,
  resting: Order,
  takerFill: AppliedFill,
): void {
  const { market, now } = batch.snapshot;
  const { price, qty } = takerFill;
  const makerFill = applyFill(
    resting,
    { price, qty, liquidity: 'maker' },
    market,
  );
  const trade = {
    sequence: ++batch.state.tradeSequence,
    price,
    qty,
    takerSide: takerFill.order.side,
    ts: now,
  };
  batch.saveOrder(makerFill.order);
  batch.addEvent(createTradeEvent(trade, makerFill, takerFill));
}

export function executeCancel(
  batch: MatchingBatch,
  order: Order,
  cancelReason: CancelReason,
): void {
  batch.addEvent(createLockEvent('order_release', order));
  batch.saveOrder(cancelOrder(order, cancelReason));
}

export function planOrder(
  batch: MatchingBatch,
  order: Order,
): MatchPlan<Order> {
  const oppositeBook = batch.queues[QUEUES_BY_SIDE[order.side].oppositeBook];
  const reachableOrders = isOutsideBook(order)
    ? []
    : oppositeBook.iterateOrders(order.price);
  return matchOrder(order, reachableOrders, batch.snapshot.market);
}

/** Executes the plan of an order whose funds are already locked. */
export function executePlan(
  batch: MatchingBatch,
  { order, matches, cancelReason }: MatchPlan<Order>,
): void {
  for (const { resting, takerFill } of matches) {
    executeTrade(batch, resting, takerFill);
  }
  if (cancelReason) {
    executeCancel(batch, order, cancelReason);
  } else {
    batch.saveOrder(order.isOpen ? assignPriorities(order) : order);
  }
}
