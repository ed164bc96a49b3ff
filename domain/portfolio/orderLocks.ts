import { sumAmounts, type DecimalString } from '../money/decimal';
import { getBaseSymbol } from '../reference/marketId';
import { KRW } from '../reference/types';
import type { Order, Side } from '../trading/types';

type OpenOrder = Pick<Order, 'id' | 'marketId' | 'side' | 'lockedAmount'>;

export interface OrderLock {
  marketId: string;
  side: Side;
  orderIds: string[];
  amount: DecimalString;
}

/** Groups by market the open orders that lock `symbol`. */
export function listOrderLocks(
  symbol: string,
  openOrders: readonly OpenOrder[],
): OrderLock[] {
  const side = symbol === KRW ? 'buy' : 'sell';
  const lockingOrders = openOrders.filter(
    order =>
      order.side === side &&
      (symbol === KRW || getBaseSymbol(order.marketId) === symbol),
  );
  const marketIds = new Set(lockingOrders.map(order => order.marketId));
  return [...marketIds].map(marketId => {
    const orders = lockingOrders.filter(order => order.marketId === marketId);
    return {
      marketId,
      side,
      orderIds: orders.map(order => order.id),
      amount: sumAmounts(orders.map(order => order.lockedAmount)),
    };
  });
}
