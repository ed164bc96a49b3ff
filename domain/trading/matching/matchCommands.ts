import type { CommandResult } from '../commands';
import { getAmendedTerms } from '../order/orderLifecycle';
import type { MatchingState, Order } from '../types';
import { activateStopOrders } from './activateStopOrders';
import { executeCancel } from './executeOrder';
import { MatchingBatch } from './MatchingBatch';
import { placeOrder } from './placeOrder';
import type {
  CancelCommand,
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
): CommandResult {
  const order = findOwnOrder(batch, command);
  if (!order) {
    return { errorCode: 'not_found' };
  }
  if (order.isOpen) {
    executeCancel(batch, order, 'user');
  }
  return { order };
}

function runPlacement(
  batch: MatchingBatch,
  command: PlacementCommand,
): CommandResult {
  const firstOrder = batch.findOrder(command.newOrderId);
  if (firstOrder) {
    return firstOrder.requestHash === command.requestHash
      ? { order: firstOrder }
      : { errorCode: 'idempotency_key_reused' };
  }
  if (command.type === 'place') {
    return { order: placeOrder(batch, command, command) };
  }

  const original = findOwnOrder(batch, command);
  if (!original?.isOpen) {
    return { errorCode: original ? 'order_not_open' : 'not_found' };
  }
  const terms = getAmendedTerms(original, command);
  return { order: placeOrder(batch, command, terms, original) };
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
  const results: CommandResult[] = [];
  activateStopOrders(batch);
  for (const command of commands) {
    if (batch.isFull()) {
      break;
    }
    results.push(
      command.type === 'cancel'
        ? runCancel(batch, command)
        : runPlacement(batch, command),
    );
    activateStopOrders(batch);
  }
  return { results, ...batch.getChanges() };
}
