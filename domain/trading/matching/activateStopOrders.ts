import type { Market } from '../../reference/types';
import type { MatchingState, Order } from '../types';
import { executePlan, planOrder } from './executeOrder';
import type { MatchingBatch } from './MatchingBatch';
import { getSequenceKey } from './queues';

/** A halt postpones activations until the market reopens. */
export function hasDueActivations(
  market: Market,
  state: MatchingState,
): boolean {
  return market.status === 'open' && state.triggerRange !== undefined;
}

function findCrossedStop({ queues, state }: MatchingBatch): Order | undefined {
  const range = state.triggerRange;
  return (
    range &&
    (queues.buyStops.findFirstOrder(range.high) ??
      queues.sellStops.findFirstOrder(range.low))
  );
}

function moveToActivations(batch: MatchingBatch, order: Order): void {
  batch.saveOrder({
    ...order,
    price: order.stopLimitPrice ?? order.price,
    triggeredAt: batch.snapshot.now,
    bookPriority: undefined,
    stopPriority: undefined,
    activationPriority: getSequenceKey(order.sequence),
  });
}

/**
 * Turns each stop order that a trade has crossed into a limit order. All
 * crossed stops are queued before one is matched, so that the oldest is first.
 * A full batch leaves `triggerRange` set, and the next batch continues.
 */
export function activateStopOrders(batch: MatchingBatch): void {
  const { snapshot, state, queues } = batch;
  while (hasDueActivations(snapshot.market, state) && !batch.isFull()) {
    const crossedStop = findCrossedStop(batch);
    if (crossedStop) {
      moveToActivations(batch, crossedStop);
      continue;
    }
    const oldest = queues.activations.findFirstOrder();
    if (oldest) {
      const sequence = ++state.orderSequence;
      executePlan(batch, planOrder(batch, { ...oldest, sequence }));
    } else {
      state.triggerRange = undefined;
    }
  }
}
