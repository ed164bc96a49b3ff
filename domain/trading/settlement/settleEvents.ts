import type { Ledger } from '../../ledger/Ledger';
import { sumAmounts } from '../../money/decimal';
import { getBaseSymbol } from '../../reference/marketId';
import type { MatchingResult } from '../matching/types';
import type { Fill, Order } from '../types';
import { calculateRealisedPnl } from './fillAccounting';

export interface Settlement {
  orders: Order[];
  fills: Fill[];
}

function addPnlToFill(fill: Fill, ledger: Ledger): Fill {
  const { avgCostKrw } = ledger.getBalance({
    userId: fill.userId,
    symbol: getBaseSymbol(fill.marketId),
  });
  return fill.side === 'sell' && avgCostKrw !== undefined
    ? { ...fill, realisedPnlKrw: calculateRealisedPnl(fill, avgCostKrw) }
    : fill;
}

function addPnlToOrder(order: Order, fills: readonly Fill[]): Order {
  const amounts = fills
    .filter(fill => fill.orderId === order.id)
    .flatMap(fill => fill.realisedPnlKrw ?? []);
  if (amounts.length === 0) {
    return order;
  }
  const realisedPnlKrw = sumAmounts([order.realisedPnlKrw ?? '0', ...amounts]);
  return { ...order, realisedPnlKrw };
}

/**
 * Posts the events to `ledger`, which must hold every balance that they
 * change. Returns the changed orders and the fills, with their realised P/L.
 */
export function settleEvents(
  ledger: Ledger,
  { events, orderChanges }: MatchingResult,
): Settlement {
  const fills: Fill[] = [];
  for (const event of events) {
    // Before the entry, which resets the average cost of an emptied holding.
    if (event.type === 'trade') {
      fills.push(...event.fills.map(fill => addPnlToFill(fill, ledger)));
    }
    ledger.postEntry(event.entry);
  }
  const orders = orderChanges.map(({ after }) => addPnlToOrder(after, fills));
  return { orders, fills };
}
