import { Decimal } from '../../money/decimal';
import type { Market } from '../../reference/types';
import { MAX_FILLS_PER_INCOMING_ORDER } from '../limits';
import { applyFill, type AppliedFill } from '../order/applyFill';
import { calculateFillableQty, getRemainingQty } from '../order/orderAmounts';
import { isImmediateOrder } from '../order/orderLifecycle';
import type { CancelReason, Order, RejectReason } from '../types';

export type RestingOrder = Pick<
  Order,
  'userId' | 'price' | 'qty' | 'filledQty'
>;

export interface MatchPlan<Resting extends RestingOrder> {
  /** The incoming order after its fills. */
  order: Order;
  matches: { resting: Resting; takerFill: AppliedFill }[];
  /** Present if the unfilled rest of `order` must not enter the book. */
  cancelReason?: CancelReason;
  /** Present if the order's type forbids this outcome. */
  rejectReason?: RejectReason;
}

function takeLiquidity<Resting extends RestingOrder>(
  incoming: Order,
  reachableOrders: Iterable<Resting>,
  market: Market,
): MatchPlan<Resting> {
  const matches: MatchPlan<Resting>['matches'] = [];
  let order = incoming;
  for (const resting of reachableOrders) {
    if (order.orderType === 'post_only') {
      return { order, matches, rejectReason: 'post_only_would_fill' };
    }
    if (resting.userId === order.userId) {
      return { order, matches, cancelReason: 'self_trade' };
    }
    if (matches.length === MAX_FILLS_PER_INCOMING_ORDER) {
      return { order, matches, cancelReason: 'fill_limit' };
    }
    const { price } = resting;
    const qty = Decimal.min(
      calculateFillableQty(order, price, market),
      getRemainingQty(resting),
    ).toFixed();
    // A sell by total can meet a bid at which one quantity step exceeds it.
    if (qty === '0') {
      break;
    }
    const takerFill = applyFill(
      order,
      { price, qty, liquidity: 'taker' },
      market,
    );
    matches.push({ resting, takerFill });
    order = takerFill.order;
    if (!order.isOpen) {
      return { order, matches };
    }
  }
  return isImmediateOrder(order)
    ? { order, matches, cancelReason: 'no_liquidity' }
    : { order, matches };
}

/**
 * Plans an incoming order's fills, and changes nothing. `reachableOrders` are
 * the opposite orders within its limit, by price and then time.
 */
export function matchOrder<Resting extends RestingOrder>(
  incoming: Order,
  reachableOrders: Iterable<Resting>,
  market: Market,
): MatchPlan<Resting> {
  const plan = takeLiquidity(incoming, reachableOrders, market);
  if (incoming.orderType === 'fok' && plan.order.isOpen) {
    return { order: incoming, matches: [], rejectReason: 'fok_not_fillable' };
  }
  return plan;
}
