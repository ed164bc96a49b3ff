import {
  requireOrder,
  type ParsedOrderCommand,
} from '../../domain/trading/commands';
import type { Order, OrderTerms } from '../../domain/trading/types';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { requireDocument } from '../../functions/src/core/firestore';
import { createCommandQueue } from '../../functions/src/trading/executeOrderCommands';
import { toUserCommand } from '../../functions/src/trading/toUserCommand';
import { toPlaceCommand } from './toPlaceCommand';

/** Runs commands through the server's order path, without a session or HTTP. */
export async function commitUserCommands(
  dependencies: ServerDependencies,
  userId: string,
  commands: ParsedOrderCommand[],
): Promise<Order[]> {
  const user = await requireDocument(dependencies, 'users', userId);
  const results = await createCommandQueue(dependencies).submitCommands(
    commands.map(command => toUserCommand(user, command)),
  );
  return results.map(result => requireOrder({ results: [result] }));
}

export function placeUserOrders(
  dependencies: ServerDependencies,
  userId: string,
  orders: OrderTerms[],
): Promise<Order[]> {
  return commitUserCommands(dependencies, userId, orders.map(toPlaceCommand));
}
