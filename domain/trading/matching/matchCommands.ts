import { getAmendedTerms } from '../order/orderLifecycle';
import type { MatchingState, Order } from '../types';
import { activateStopOrders } from './activateStopOrders';
import { executeCancel } from './executeOrder';
import { MatchingBatch } from './MatchingBatch';
import { createCommandOrder, placeOrder } from './placeOrder';
import type {
  CancelCommand,
  CommandOutcome,
  MarketSnapshot,
  MatchingResult,
  PlacementCommand,
  UserCommand,
} from './types';

export function createMatchingState(marketId: string): MatchingState {
  return { id: marketId, orderSequence: 0, tradeSequence: 0, queueHeads: {} };
}

/** Another user's order is indistinguishable from an unknown one. */
function findOwnOrder(
  batch: MatchingBatch,
  { orderId, userId, marketId }: Omit<CancelCommand, 'type'>,
): Order | undefined {
  const order = batch.findOrder(orderId);
  return order?.userId === userId && order.marketId === marketId
    ? order
    : undefined;
}

function runCancel(
  batch: MatchingBatch,
  command: CancelCommand,
): CommandOutcome {
  const order = findOwnOrder(batch, command);
  if (!order) {
    return { errorCode: 'not_found' };
  }
  if (order.isOpen) {
    executeCancel(batch, order, 'user');
  }
  return { orderId: order.id };
}

function runPlacement(
  batch: MatchingBatch,
  command: PlacementCommand,
): CommandOutcome {
  const firstOrder = batch.findOrder(command.newOrderId);
  if (firstOrder) {
    return firstOrder.requestHash === command.requestHash
      ? { orderId: firstOrder.id }
      : { errorCode: 'idempotency_key_reused' };
  }
  if (command.type === 'place') {
    placeOrder(batch, createCommandOrder(batch, command, command));
    return { orderId: command.newOrderId };
  }

  const original = findOwnOrder(batch, command);
  if (!original?.isOpen) {
    return { errorCode: original ? 'order_not_open' : 'not_found' };
  }
  const terms = getAmendedTerms(original, command);
  placeOrder(batch, createCommandOrder(batch, command, terms), original);
  return { orderId: command.newOrderId };
}

/**
 * Runs one market's commands in order. The result does not depend on how a
 * stream of commands is divided into batches.
 *
 * @throws QueuePrefixExhaustedError if `snapshot` holds too few queued orders.
 */
export function matchCommands(
  snapshot: MarketSnapshot,
  commands: readonly UserCommand[],
): MatchingResult {
  const batch = new MatchingBatch(snapshot);
  const outcomes: CommandOutcome[] = [];
  activateStopOrders(batch);
  for (const command of commands) {
    if (batch.isFull()) {
      break;
    }
    outcomes.push(
      command.type === 'cancel'
        ? runCancel(batch, command)
        : runPlacement(batch, command),
    );
    activateStopOrders(batch);
  }
  return { outcomes, ...batch.getChanges() };
}
