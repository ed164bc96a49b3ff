import type { BalanceChange } from '../../ledger/types';
import {
  Decimal,
  addAmounts,
  negateAmount,
  subtractAmounts,
  type DecimalString,
} from '../../money/decimal';
import { getBaseSymbol } from '../../reference/marketId';
import { KRW } from '../../reference/types';
import type { AppliedFill } from '../order/applyFill';
import type { Fill } from '../types';

/** A buyer gets back what the fill unlocked and did not spend. */
export function getKrwChange(fill: AppliedFill): BalanceChange {
  const { order, settledKrw, rebate, unlockedAmount } = fill;
  const key = { userId: order.userId, symbol: KRW };
  if (order.side === 'sell') {
    return { ...key, available: addAmounts(settledKrw, rebate) };
  }
  return {
    ...key,
    available: Decimal.sub(unlockedAmount, settledKrw).plus(rebate).toFixed(),
    locked: negateAmount(unlockedAmount),
  };
}

/** A sell by total unlocks more than it sells when it beats its limit. */
export function getCoinChange(fill: AppliedFill): BalanceChange {
  const { order, price, qty, fee, unlockedAmount } = fill;
  const key = { userId: order.userId, symbol: getBaseSymbol(order.marketId) };
  if (order.side === 'buy') {
    const costKrw = Decimal.mul(price, qty).plus(fee).toFixed();
    return { ...key, available: qty, costKrw };
  }
  return {
    ...key,
    available: subtractAmounts(unlockedAmount, qty),
    locked: negateAmount(unlockedAmount),
  };
}

export function calculateRealisedPnl(
  { price, qty, fee }: Pick<Fill, 'price' | 'qty' | 'fee'>,
  avgCostKrw: DecimalString,
): DecimalString {
  return Decimal.sub(price, avgCostKrw).mul(qty).minus(fee).toFixed();
}
