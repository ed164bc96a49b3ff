import {
  Decimal,
  type DecimalString,
  type DecimalValue,
} from '../../money/decimal';
import { getBaseSymbol } from '../../reference/marketId';
import { KRW, type FeeRates, type Market } from '../../reference/types';
import type { Order, OrderTerms } from '../types';

export function getLockedSymbol({
  marketId,
  side,
}: Pick<OrderTerms, 'marketId' | 'side'>): string {
  return side === 'buy' ? KRW : getBaseSymbol(marketId);
}

export function getRemainingQty(
  order: Pick<Order, 'qty' | 'filledQty'>,
): DecimalString {
  return Decimal.sub(order.qty, order.filledQty).toFixed();
}

/** Rounds down, so that price × qty never exceeds `total`. */
export function calculateQtyFromTotal(
  total: DecimalValue,
  price: DecimalValue,
  { qtyDecimals }: Pick<Market, 'qtyDecimals'>,
): DecimalString {
  return Decimal.div(total, price)
    .toDecimalPlaces(qtyDecimals, Decimal.ROUND_DOWN)
    .toFixed();
}

/** The quantity that `order` can still trade at `price`. */
export function calculateFillableQty(
  order: Order,
  price: DecimalValue,
  market: Market,
): DecimalString {
  if (order.total === undefined) {
    return getRemainingQty(order);
  }
  const remainingTotal = Decimal.sub(order.total, order.exactValue);
  return calculateQtyFromTotal(remainingTotal, price, market);
}

/**
 * Won to lock for each won of a buy's value. The taker rate is the higher one
 * in every plan; were it not, a maker fill would cost more than its lock.
 */
export function getLockFactor({ makerRate, takerRate }: FeeRates): Decimal {
  return Decimal.max(makerRate, takerRate).plus(1);
}

/** What an open order must keep locked, in `getLockedSymbol`. */
export function calculateOrderLock(order: Order): DecimalString {
  if (order.side === 'sell') {
    return getRemainingQty(order);
  }
  const remainingValue =
    order.total === undefined
      ? Decimal.mul(order.price, getRemainingQty(order))
      : Decimal.sub(order.total, order.exactValue);
  const exactCost = Decimal.add(order.exactValue, order.exactFee);
  return exactCost
    .plus(remainingValue.mul(getLockFactor(order)))
    .ceil()
    .minus(exactCost.ceil())
    .toFixed();
}

/** The won that a buy has paid or a sell has received, after fees. */
export function calculateSettledKrw(order: Order): DecimalString {
  return order.side === 'buy'
    ? Decimal.add(order.exactValue, order.exactFee).ceil().toFixed()
    : Decimal.sub(order.exactValue, order.exactFee).floor().toFixed();
}

export function calculateRebateKrw(order: Order): DecimalString {
  return Decimal.floor(order.exactRebate).toFixed();
}
