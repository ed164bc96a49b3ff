import type { Ledger } from '../../ledger/Ledger';
import { sumAmounts } from '../../money/decimal';
import { getBaseSymbol } from '../../reference/marketId';
import type { CommandResult } from '../commands';
import type { MatchingResult } from '../matching/types';
import type { Fill, Order, TraderState } from '../types';
import { calculateRealisedPnl } from './fillAccounting';
import { updateTraderStates } from './traderStates';

/** The documents that a batch changes, apart from the ledger's, and its replies. */
export interface Settlement {
  orders: Order[];
  fills: Fill[];
  traderStates: TraderState[];
  results: CommandResult[];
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

/** A later command of the batch may have changed the order again. */
function refreshResult(
  result: CommandResult,
  changedOrders: readonly Order[],
): CommandResult {
  if ('errorCode' in result) {
    return result;
  }
  const { order } = result;
  return { order: changedOrders.find(({ id }) => id === order.id) ?? order };
}

/** Posts the events to `ledger`, which must hold every balance that they change. */
export function settleEvents(
  ledger: Ledger,
  storedTraderStates: readonly TraderState[],
  { events, orderChanges, results }: MatchingResult,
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
  return {
    orders,
    fills,
    traderStates: updateTraderStates(storedTraderStates, orderChanges, fills),
    results: results.map(result => refreshResult(result, orders)),
  };
}
