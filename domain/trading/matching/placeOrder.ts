import { findRejectReason } from '../order/findRejectReason';
import { getLockedSymbol } from '../order/orderAmounts';
import { createOrder, rejectOrder } from '../order/orderLifecycle';
import { createLockEvent } from '../settlement/tradingEvents';
import type { Order, OrderTerms } from '../types';
import { executeCancel, executePlan, planOrder } from './executeOrder';
import type { MatchingBatch } from './MatchingBatch';
import type { MatchPlan } from './matchOrder';
import type { PlacementCommand } from './types';

function createCommandOrder(
  batch: MatchingBatch,
  command: PlacementCommand,
  terms: OrderTerms,
): Order {
  const { market, feePlans, now } = batch.snapshot;
  const feePlan = feePlans.find(({ id }) => id === command.feePlanId);
  if (!feePlan) {
    throw new Error(`Fee plan does not exist: feePlanId=${command.feePlanId}`);
  }
  return createOrder(terms, market, {
    id: command.newOrderId,
    userId: command.userId,
    requestHash: command.requestHash,
    replacesOrderId: command.type === 'amend' ? command.orderId : undefined,
    sequence: ++batch.state.orderSequence,
    createdAt: now,
    feePlan,
  });
}

function planPlacement(
  batch: MatchingBatch,
  order: Order,
  replacedOrder?: Order,
): MatchPlan<Order> {
  const { userId } = order;
  const symbol = getLockedSymbol(order);
  const rejectReason = findRejectReason(order, {
    market: batch.snapshot.market,
    availableAmount: batch.getAvailableAmount({ userId, symbol }),
    openOrderCount: batch.getOpenOrderCount(userId),
    lastPrice: batch.lastPrice,
    replacedOrder,
  });
  return rejectReason
    ? { order, matches: [], rejectReason }
    : planOrder(batch, order);
}

/** A rejected order is stored, moves no funds, and leaves `replacedOrder` open. */
export function placeOrder(
  batch: MatchingBatch,
  command: PlacementCommand,
  terms: OrderTerms,
  replacedOrder?: Order,
): Order {
  const order = createCommandOrder(batch, command, terms);
  const plan = planPlacement(batch, order, replacedOrder);
  if (plan.rejectReason) {
    batch.saveOrder(rejectOrder(order, plan.rejectReason));
    return order;
  }
  if (replacedOrder) {
    executeCancel(batch, replacedOrder, 'amended');
  }
  batch.addEvent(createLockEvent('order_lock', order));
  executePlan(batch, plan);
  return order;
}
