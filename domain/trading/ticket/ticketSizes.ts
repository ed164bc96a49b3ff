import { Decimal, type DecimalString } from '../../money/decimal';
import type { FeeRates, Market } from '../../reference/types';
import { MAX_ORDER_VALUE_KRW } from '../limits';
import { calculateQtyFromTotal, getLockFactor } from '../order/orderAmounts';
import type { Side } from '../types';

export interface SizingInput {
  market: Market;
  feePlan: FeeRates;
  side: Side;
  /** Must be positive. */
  price: DecimalString;
  /** Won for a buy, coins for a sell. */
  availableAmount: DecimalString;
}

/** The quantity that locks `percent` of the funds; 100 is Max. Rounds down. */
export function calculatePercentQty(
  percent: number,
  { market, feePlan, side, price, availableAmount }: SizingInput,
): DecimalString {
  const funds = Decimal.mul(availableAmount, percent).div(100);
  const lockPerCoin = side === 'buy' ? getLockFactor(feePlan).mul(price) : '1';
  return Decimal.min(
    calculateQtyFromTotal(funds, lockPerCoin, market),
    calculateQtyFromTotal(MAX_ORDER_VALUE_KRW, price, market),
  ).toFixed();
}

/** As `calculatePercentQty`, for the `total` of a market order. */
export function calculatePercentTotal(
  percent: number,
  { feePlan, side, price, availableAmount }: SizingInput,
): DecimalString {
  const funds = Decimal.mul(availableAmount, percent).div(100);
  const total =
    side === 'buy' ? funds.div(getLockFactor(feePlan)) : funds.mul(price);
  return Decimal.min(total.floor(), MAX_ORDER_VALUE_KRW).toFixed();
}

/** The smallest quantity that reaches the market's minimum at `price`. */
export function calculateMinQty(
  price: DecimalString,
  market: Market,
): DecimalString {
  return Decimal.div(market.minOrderKrw, price)
    .toDecimalPlaces(market.qtyDecimals, Decimal.ROUND_UP)
    .toFixed();
}
