import {
  Decimal,
  addAmounts,
  subtractAmounts,
  type DecimalString,
} from '../../money/decimal';
import type { Order } from '../types';
import {
  calculateRebateKrw,
  calculateSettledKrw,
  getLockedSymbol,
} from './orderAmounts';

export interface OrderReceipt {
  /** The asset of the next four: reserved = spent + locked + released. */
  reservedSymbol: string;
  reservedAmount: DecimalString;
  spentAmount: DecimalString;
  lockedAmount: DecimalString;
  releasedAmount: DecimalString;
  /** The fills' value in whole won: `settledKrw` without the fee. */
  valueKrw: DecimalString;
  feeKrw: DecimalString;
  /** Paid for a buy (value + fee), or received for a sell (value − fee). */
  settledKrw: DecimalString;
  /** Credited on top of `settledKrw`. */
  rebateKrw: DecimalString;
}

export function getOrderReceipt(order: Order): OrderReceipt {
  const isBuy = order.side === 'buy';
  const settledKrw = calculateSettledKrw(order);
  const spentAmount = isBuy ? settledKrw : order.filledQty;
  return {
    reservedSymbol: getLockedSymbol(order),
    reservedAmount: order.reservedAmount,
    spentAmount,
    lockedAmount: order.lockedAmount,
    releasedAmount: Decimal.sub(order.reservedAmount, spentAmount)
      .minus(order.lockedAmount)
      .toFixed(),
    valueKrw: isBuy
      ? subtractAmounts(settledKrw, order.feePaid)
      : addAmounts(settledKrw, order.feePaid),
    feeKrw: order.feePaid,
    settledKrw,
    rebateKrw: calculateRebateKrw(order),
  };
}
