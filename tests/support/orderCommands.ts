import { randomUUID } from 'node:crypto';
import { toPlaceCommand } from '../../dev/trading/toPlaceCommand';
import type { CallFunction } from '../../domain/contract';
import {
  createCancelCommand,
  requireOrder,
  type OrderCommand,
} from '../../domain/trading/commands';
import type { Order, OrderTerms } from '../../domain/trading/types';

/** Locks 950,665 KRW on the Low fee plan. */
export const DEFAULT_TERMS: OrderTerms = {
  marketId: 'btc_krw',
  side: 'buy',
  orderType: 'limit',
  price: '95000000',
  qty: '0.01',
};

export { createCancelCommand };

export function createPlaceCommand(terms: Partial<OrderTerms> = {}) {
  return toPlaceCommand({
    ...DEFAULT_TERMS,
    ...(terms.total && { qty: undefined }),
    ...terms,
  });
}

export function createAmendCommand(
  order: Pick<Order, 'id' | 'marketId'>,
  changes: Pick<OrderTerms, 'price' | 'qty'>,
) {
  return {
    ...createCancelCommand(order),
    type: 'amend' as const,
    idempotencyKey: randomUUID(),
    ...changes,
  };
}

/** Sends one command, and returns its order or throws its refusal. */
export async function sendCommand(
  { call }: { call: CallFunction },
  command: OrderCommand,
): Promise<Order> {
  return requireOrder(
    await call('executeOrderCommands', { commands: [command] }),
  );
}

export function placeOrder(
  user: { call: CallFunction },
  terms?: Partial<OrderTerms>,
): Promise<Order> {
  return sendCommand(user, createPlaceCommand(terms));
}
