import { randomUUID } from 'node:crypto';
import type { CallFunction } from '../../domain/contract';
import { requireOrder, type OrderCommand } from '../../domain/trading/commands';
import type { Order, OrderTerms } from '../../domain/trading/types';

/** Locks 950,665 KRW on the Low fee plan. */
export const DEFAULT_TERMS: OrderTerms = {
  marketId: 'btc_krw',
  side: 'buy',
  orderType: 'limit',
  price: '95000000',
  qty: '0.01',
};

type OrderKey = Pick<Order, 'id' | 'marketId'>;

export function createPlaceCommand(terms: Partial<OrderTerms> = {}) {
  return {
    type: 'place' as const,
    idempotencyKey: randomUUID(),
    ...DEFAULT_TERMS,
    ...(terms.total && { qty: undefined }),
    ...terms,
  };
}

export function createCancelCommand({ id, marketId }: OrderKey) {
  return { type: 'cancel' as const, marketId, orderId: id };
}

export function createAmendCommand(
  order: OrderKey,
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
