import type { FeeRates, Market } from '../../reference/types';
import type { CancelReason, Order, OrderTerms, RejectReason } from '../types';
import {
  calculateOrderLock,
  calculateQtyFromTotal,
  getRemainingQty,
} from './orderAmounts';

interface OrderOrigin extends Pick<
  Order,
  'id' | 'userId' | 'requestHash' | 'sequence' | 'createdAt' | 'replacesOrderId'
> {
  feePlan: FeeRates & { id: string };
}

/** Returns an open order with its lock. It has not been validated. */
export function createOrder(
  terms: OrderTerms,
  market: Market,
  { feePlan, ...origin }: OrderOrigin,
): Order {
  const order: Order = {
    ...origin,
    marketId: terms.marketId,
    side: terms.side,
    orderType: terms.orderType,
    price: terms.price,
    qty:
      terms.qty ??
      calculateQtyFromTotal(terms.total ?? '0', terms.price, market),
    total: terms.total,
    stopPrice: terms.stopPrice,
    stopLimitPrice: terms.stopLimitPrice,
    takeProfitPrice: terms.orderType === 'oco' ? terms.price : undefined,
    feePlanId: feePlan.id,
    makerRate: feePlan.makerRate,
    takerRate: feePlan.takerRate,
    makerRebateRate: feePlan.makerRebateRate,
    state: 'open',
    isOpen: true,
    filledQty: '0',
    exactValue: '0',
    exactFee: '0',
    exactRebate: '0',
    feePaid: '0',
    reservedAmount: '0',
    lockedAmount: '0',
    updatedAt: origin.createdAt,
  };
  const lockedAmount = calculateOrderLock(order);
  return { ...order, reservedAmount: lockedAmount, lockedAmount };
}

/** A finished order holds no lock and waits in no queue. */
export function finishOrder(
  order: Order,
  state: 'filled' | 'cancelled' | 'rejected',
): Order {
  const { bookPriority, stopPriority, activationPriority, ...fields } = order;
  return { ...fields, state, isOpen: false, lockedAmount: '0' };
}

export function cancelOrder(order: Order, cancelReason: CancelReason): Order {
  return { ...finishOrder(order, 'cancelled'), cancelReason };
}

export function rejectOrder(order: Order, rejectReason: RejectReason): Order {
  return {
    ...finishOrder(order, 'rejected'),
    rejectReason,
    reservedAmount: '0',
  };
}

/** True for an open stop-limit or OCO order whose stop has not triggered. */
export function isAwaitingStop(order: Order): boolean {
  return (
    order.isOpen &&
    order.stopPrice !== undefined &&
    order.triggeredAt === undefined
  );
}

/** The terms of an amend's replacement. A triggered stop is a limit order. */
export function getAmendedTerms(
  original: Order,
  { price, qty }: Pick<OrderTerms, 'price' | 'qty'>,
): OrderTerms {
  const { marketId, side, orderType, stopPrice, stopLimitPrice } = original;
  const terms = {
    marketId,
    side,
    price,
    qty: qty ?? getRemainingQty(original),
  };
  return original.triggeredAt === undefined
    ? { ...terms, orderType, stopPrice, stopLimitPrice }
    : { ...terms, orderType: 'limit' };
}

/** True for the order types that never rest in the book. */
export function isImmediateOrder({
  orderType,
}: Pick<OrderTerms, 'orderType'>): boolean {
  return orderType === 'market' || orderType === 'ioc' || orderType === 'fok';
}
