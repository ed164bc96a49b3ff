import { Decimal, type DecimalString } from '../../money/decimal';
import type { Market } from '../../reference/types';
import { MAX_OPEN_ORDERS, MAX_ORDER_VALUE_KRW } from '../limits';
import type { Order, RejectReason } from '../types';
import { isImmediateOrder } from './orderLifecycle';

interface PlacementConditions {
  market: Market;
  /** Of the asset that the order locks. */
  availableAmount: DecimalString;
  /** The user's open orders in this market. */
  openOrderCount: number;
  lastPrice?: DecimalString;
  /** For an amend: its lock and its open-order slot pass to the new order. */
  replacedOrder?: Order;
}

export function isOnTick(
  price: DecimalString,
  { tickSize }: Pick<Market, 'tickSize'>,
): boolean {
  return Decimal.mod(price, tickSize).isZero();
}

/** An OCO order has two values: one for each of its limit prices. */
function calculateOrderValues(order: Order): Decimal[] {
  if (order.total !== undefined) {
    return [new Decimal(order.total)];
  }
  return [order.price, order.stopLimitPrice]
    .filter(price => price !== undefined)
    .map(price => Decimal.mul(price, order.qty));
}

function findTermsRejectReason(
  order: Order,
  market: Market,
): RejectReason | undefined {
  const prices = [order.price, order.stopPrice, order.stopLimitPrice];
  const values = calculateOrderValues(order);
  if (market.status === 'halted') {
    return 'market_halted';
  }
  if (prices.some(price => price && !isOnTick(price, market))) {
    return 'price_off_tick';
  }
  if (new Decimal(order.qty).decimalPlaces() > market.qtyDecimals) {
    return 'qty_too_precise';
  }
  if (order.qty === '0' || values.some(value => value.lt(market.minOrderKrw))) {
    return 'order_below_minimum';
  }
  if (values.some(value => value.gt(MAX_ORDER_VALUE_KRW))) {
    return 'order_above_maximum';
  }
  return undefined;
}

function findAccountRejectReason(
  order: Order,
  { availableAmount, openOrderCount, replacedOrder }: PlacementConditions,
): RejectReason | undefined {
  const addsOpenOrder = !isImmediateOrder(order) && !replacedOrder;
  if (addsOpenOrder && openOrderCount >= MAX_OPEN_ORDERS) {
    return 'open_order_limit';
  }
  const funds = Decimal.add(availableAmount, replacedOrder?.lockedAmount ?? 0);
  return funds.lt(order.lockedAmount) ? 'insufficient_funds' : undefined;
}

function findStopRejectReason(
  { side, orderType, price, stopPrice }: Order,
  lastPrice: DecimalString | undefined,
): RejectReason | undefined {
  if (stopPrice === undefined) {
    return undefined;
  }
  const stop = new Decimal(stopPrice);
  if (
    lastPrice &&
    (side === 'buy' ? stop.lte(lastPrice) : stop.gte(lastPrice))
  ) {
    return 'stop_already_crossed';
  }
  return orderType === 'oco' && stop.gte(price)
    ? 'oco_prices_inverted'
    : undefined;
}

/** Returns the first rule that a new order breaks, apart from the book's. */
export function findRejectReason(
  order: Order,
  conditions: PlacementConditions,
): RejectReason | undefined {
  return (
    findTermsRejectReason(order, conditions.market) ??
    findAccountRejectReason(order, conditions) ??
    findStopRejectReason(order, conditions.lastPrice)
  );
}
