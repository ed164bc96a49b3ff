import {
  Decimal,
  addAmounts,
  subtractAmounts,
  type DecimalString,
} from '../../money/decimal';
import type { Market } from '../../reference/types';
import type { Fill, Order } from '../types';
import {
  calculateFillableQty,
  calculateOrderLock,
  calculateRebateKrw,
  calculateSettledKrw,
} from './orderAmounts';
import { finishOrder } from './orderLifecycle';

const AVERAGE_PRICE_DECIMALS = 8;

type Execution = Pick<Fill, 'price' | 'qty' | 'liquidity'>;

/** Each amount is the change in one of the order's rounded running totals. */
export interface AppliedFill
  extends Execution, Pick<Fill, 'fee' | 'rebate' | 'settledKrw'> {
  /** The order after the fill. */
  order: Order;
  unlockedAmount: DecimalString;
}

function addToTotals(
  order: Order,
  { price, qty, liquidity }: Execution,
): Order {
  const isMaker = liquidity === 'maker';
  const value = Decimal.mul(price, qty);
  const filledQty = addAmounts(order.filledQty, qty);
  const exactValue = value.plus(order.exactValue);
  const exactFee = value
    .mul(isMaker ? order.makerRate : order.takerRate)
    .plus(order.exactFee);
  const exactRebate = value
    .mul(isMaker ? order.makerRebateRate : 0)
    .plus(order.exactRebate);
  return {
    ...order,
    filledQty,
    exactValue: exactValue.toFixed(),
    exactFee: exactFee.toFixed(),
    exactRebate: exactRebate.toFixed(),
    feePaid: exactFee.ceil().toFixed(),
    avgFillPrice: exactValue
      .div(filledQty)
      .toDecimalPlaces(AVERAGE_PRICE_DECIMALS)
      .toFixed(),
    liquidity:
      (order.liquidity ?? liquidity) === liquidity ? liquidity : 'mixed',
  };
}

function updateRemainder(
  order: Order,
  fillPrice: DecimalString,
  market: Market,
): Order {
  // An order by total is filled once the rest is worth less than one quantity
  // step, at its last fill price or at its limit.
  const highestPrice = Decimal.max(fillPrice, order.price);
  if (calculateFillableQty(order, highestPrice, market) === '0') {
    return finishOrder({ ...order, qty: order.filledQty }, 'filled');
  }
  const remainingQty = calculateFillableQty(order, order.price, market);
  const qty = addAmounts(order.filledQty, remainingQty);
  const lockedAmount = calculateOrderLock({ ...order, qty });
  return { ...order, qty, lockedAmount, state: 'partially_filled' };
}

/** Rounds the order's running totals, never the single fill. */
export function applyFill(
  before: Order,
  execution: Execution,
  market: Market,
): AppliedFill {
  const order = updateRemainder(
    addToTotals(before, execution),
    execution.price,
    market,
  );
  return {
    ...execution,
    order,
    fee: subtractAmounts(order.feePaid, before.feePaid),
    rebate: subtractAmounts(
      calculateRebateKrw(order),
      calculateRebateKrw(before),
    ),
    settledKrw: subtractAmounts(
      calculateSettledKrw(order),
      calculateSettledKrw(before),
    ),
    unlockedAmount: subtractAmounts(before.lockedAmount, order.lockedAmount),
  };
}
